import availability from './availability.js';
import bagEmptyings from './bagEmptyings.js';
import bags from './bags.js';
import budgets from './budgets.js';
import businesses from './businesses.js';
import centers from './centers.js';
import expenses from './expenses.js';
import factories from './factories.js';
import growers from './growers.js';
import income from './income.js';
import inspections from './inspections.js';
import lands from './lands.js';
import joinRequests from './joinRequests.js';
import leafEntries from './leafEntries.js';
import messages from './messages.js';
import payoutRuns from './payoutRuns.js';
import payouts from './payouts.js';
import prices from './prices.js';
import ratings from './ratings.js';
import requests from './requests.js';
import routes from './routes.js';
import services from './services.js';
import users from './users.js';
import weighingQueries from './weighingQueries.js';
import weighings from './weighings.js';

/** Every kind of record, by name. docs/architecture.md says what a declaration holds. */
export default {
  availability,
  bagEmptyings,
  bags,
  budgets,
  businesses,
  centers,
  expenses,
  factories,
  growers,
  income,
  inspections,
  joinRequests,
  lands,
  leafEntries,
  messages,
  payoutRuns,
  payouts,
  prices,
  ratings,
  requests,
  routes,
  services,
  users,
  weighingQueries,
  weighings,
};
