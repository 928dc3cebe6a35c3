import accounts from './accounts/index.js';
import bags from './bags/index.js';
import centers from './centers/index.js';
import inspections from './inspections/index.js';
import lands from './lands/index.js';
import leaf from './leaf/index.js';
import leafBook from './leafBook/index.js';
import messages from './messages/index.js';
import money from './money/index.js';
import photos from './photos/index.js';
import providers from './providers/index.js';
import registry from './registry/index.js';
import requests from './requests/index.js';
import routes from './routes/index.js';
import weather from './weather/index.js';

/**
 * Each subject gives its `resources`, and any `routes` of its own and `sample` records for the demo.
 * List a subject after those that its records point to: new rows are written in this order.
 */
export const subjects = [
  accounts,
  centers,
  registry,
  leaf,
  bags,
  leafBook,
  lands,
  providers,
  requests,
  routes,
  money,
  messages,
  photos,
  weather,
  inspections,
];

export const resources = Object.fromEntries(
  subjects
    .flatMap((subject) => subject.resources ?? [])
    .map((resource) => [resource.name, resource]),
);
