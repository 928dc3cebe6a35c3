import * as z from 'zod';
import { district, field, identifier, phone, text } from './fields.js';
import users from './records/users.js';

const PASSWORD_LENGTH = { min: 8, max: 200 };

export const RESET_CODE_DIGITS = 8;
export const CLAIM_CODE_DIGITS = 12;

/** How a setup link ends, before its secret. A browser sends no fragment to any server. */
export const SETUP_FRAGMENT = '#setup=';

const secret = z.string('invalid_value').normalize('NFC');

export const newPassword = field(
  'text',
  secret.min(PASSWORD_LENGTH.min, 'password_length').max(PASSWORD_LENGTH.max, 'password_length'),
  { params: PASSWORD_LENGTH },
);

const typedSecret = field('text', secret.max(PASSWORD_LENGTH.max, 'invalid_value'));

const typedCode = (digits) =>
  field(
    'text',
    z
      .string('code_length')
      .overwrite((typed) => typed.replace(/[\s-]/g, ''))
      .regex(new RegExp(`^\\d{${digits}}$`), 'code_length'),
    { params: { digits } },
  );

/** A code in groups of four, as it is read out. */
export const spacedCode = (code) => code.replace(/\d{4}(?=\d)/g, '$& ');

export const signInFields = { phone: phone(), password: typedSecret };

export const applicationFields = {
  role: users.fields.role,
  district: users.fields.district,
  // The factory that a collector, dealer or factory user applies to.
  factoryId: identifier({ optional: true }),
};

const personFields = {
  name: users.fields.name,
  phone: users.fields.phone,
  password: newPassword,
  language: users.fields.language,
};

export const registrationFields = { ...personFields, ...applicationFields };

export const setupFields = { factoryName: text(), district: district(), ...personFields };

export const passwordChangeFields = { currentPassword: typedSecret, password: newPassword };

export const resetFields = {
  phone: phone(),
  code: typedCode(RESET_CODE_DIGITS),
  password: newPassword,
};

export const claimFields = { code: typedCode(CLAIM_CODE_DIGITS) };
