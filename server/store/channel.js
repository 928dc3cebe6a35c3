/*
 * Who sees what. Each record is published on some channels (its resource's `audience`), and each
 * account listens to some (accounts/actor.js). A record on none of an account's channels does not
 * exist for it. A channel with no id is undefined, and is dropped.
 */
const named = (prefix) => (id) => (id ? `${prefix}:${id}` : undefined);

export default {
  /** One account. */
  user: named('user'),
  /** The account that holds a grower record. */
  grower: named('grower'),
  /** A centre's collectors and dealer. */
  center: named('center'),
  /** The same people, for bulky history, which is downloaded last. */
  centerHistory: named('centerHistory'),
  /** A centre's dealer. */
  centerDealer: named('centerDealer'),
  /** A centre's growers. */
  centerGrowers: named('centerGrowers'),
  /** A factory's factory users. */
  factory: named('factory'),
  factoryHistory: named('factoryHistory'),
  factoryAdmins: named('factoryAdmins'),
  /** A factory's collectors, dealers and factory users. */
  factoryStaff: named('factoryStaff'),
  /** A factory's staff, and the growers who supply it or once did. */
  factoryCircle: named('factoryCircle'),
  /** Growers who live or hold land in a district. */
  districtGrowers: named('districtGrowers'),
  districtInspectors: named('districtInspectors'),
  /** The admins of a district's factories. */
  districtAdmins: named('districtAdmins'),
};
