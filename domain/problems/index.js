import accounts from './accounts.js';
import bags from './bags.js';
import device from './device.js';
import input from './input.js';
import inspections from './inspections.js';
import lands from './lands.js';
import leaf from './leaf.js';
import leafBook from './leafBook.js';
import link from './link.js';
import messages from './messages.js';
import money from './money.js';
import protocol from './protocol.js';
import registry from './registry.js';
import requests from './requests.js';
import spreadsheets from './spreadsheets.js';

/** Every problem code, with its HTTP status and its sentence in each language. */
export default {
  ...accounts,
  ...bags,
  ...device,
  ...input,
  ...inspections,
  ...lands,
  ...leaf,
  ...leafBook,
  ...link,
  ...messages,
  ...money,
  ...protocol,
  ...registry,
  ...requests,
  ...spreadsheets,
};
