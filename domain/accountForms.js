import * as z from 'zod';
import { field, identifier, phone } from './fields.js';
import users from './records/users.js';

const PASSWORD_LENGTH = { min: 8, max: 200 };

const secret = z.string('invalid_value').normalize('NFC');

export const newPassword = field(
  'text',
  secret.min(PASSWORD_LENGTH.min, 'password_length').max(PASSWORD_LENGTH.max, 'password_length'),
  { params: PASSWORD_LENGTH },
);

export const typedSecret = field('text', secret.max(PASSWORD_LENGTH.max, 'invalid_value'));

export const signInFields = { phone: phone(), password: typedSecret };

export const registrationFields = {
  ...users.fields,
  password: newPassword,
  // The factory that a collector, dealer or factory user applies to.
  factoryId: identifier({ optional: true }),
};
