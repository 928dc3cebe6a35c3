import {
  choice,
  derived,
  district,
  flag,
  identifier,
  instant,
  list,
  phone,
  text,
} from '../fields.js';
import LANGUAGES from '../languages.js';
import { ROLES } from '../roles.js';

export default {
  name: 'users',
  fields: {
    name: text(),
    language: choice(LANGUAGES, { initial: 'en' }),
    phone: phone({ fixed: true }),
    role: choice(ROLES, { fixed: true }),
    district: district({ fixed: true }),
    ...derived({
      authId: identifier(),
      status: choice(['pending', 'active', 'suspended']),
      createdAt: instant(),
      growerId: identifier(),
      factoryId: identifier(),
      centerIds: list(identifier(), { max: 500 }),
      // Where an inspector works.
      districts: list(district(), { max: 25 }),
      isAdmin: flag(),
      // May set prices and generate payouts.
      canPay: flag(),
      passwordResetAt: instant(),
    }),
  },
};
