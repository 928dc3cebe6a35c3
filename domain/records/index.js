import centers from './centers.js';
import factories from './factories.js';
import growers from './growers.js';
import lands from './lands.js';
import leafEntries from './leafEntries.js';
import users from './users.js';
import weighings from './weighings.js';

/** Every kind of record, by name. docs/architecture.md says what a declaration holds. */
export default {
  centers,
  factories,
  growers,
  lands,
  leafEntries,
  users,
  weighings,
};
