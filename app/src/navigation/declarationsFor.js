import * as areas from '../screens';

const DEFAULT_ORDER = 50;

const byOrder = (one, other) => (one.order ?? DEFAULT_ORDER) - (other.order ?? DEFAULT_ORDER);

/** Who is using the app, as declarations name them: 'signedOut', 'inactive' or a role. */
export const audienceOf = (account) => {
  if (!account) return 'signedOut';
  return account.status === 'active' ? account.role : 'inactive';
};

const admits = (who, account) =>
  typeof who === 'function'
    ? account?.status === 'active' && Boolean(who(account))
    : who.includes(audienceOf(account));

/** Everything that the areas declare for one account, or for nobody signed in. */
export default (account) => {
  const declared = Object.values(areas);
  const screens = Object.fromEntries(
    declared
      .flatMap((area) => Object.entries(area.screens ?? {}))
      .filter(([, { who }]) => admits(who, account)),
  );
  const gather = (list) =>
    Object.entries(areas)
      .flatMap(([name, area]) =>
        (area[list] ?? []).map((item, index) => ({ ...item, key: `${name}${index}` })),
      )
      .filter(({ who, screen }) => (!who || admits(who, account)) && (!screen || screens[screen]))
      .sort(byOrder);
  return {
    screens,
    tiles: gather('tiles'),
    sections: gather('sections'),
    links: gather('links'),
    corrects: Object.assign({}, ...declared.map((area) => area.corrects)),
  };
};
