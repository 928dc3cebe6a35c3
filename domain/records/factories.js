import { derived, district, instant, text } from '../fields.js';

export default {
  name: 'factories',
  fields: {
    name: text(),
    district: district({ fixed: true }),
    // Set when the server is restored from a backup, until an admin confirms what was paid.
    ...derived({ restoredAt: instant() }),
  },
};
