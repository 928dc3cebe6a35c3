import { derived, identifier, note, phone, text } from '../fields.js';

/** A provider's profile. Growers read it on each of the provider's services. */
export default {
  name: 'businesses',
  fields: {
    name: text(),
    phone: phone(),
    about: note(),
    ...derived({ providerId: identifier() }),
  },
  derive: (business, { user }) => ({ providerId: user.id }),
};
