import createAccount from './createAccount.js';

/** One applicant, for the admin or the inspector to approve. */
export default async ({ tx, secret, users: { factory: admin } }) => {
  await createAccount(tx, secret, {
    name: 'Tharindu Fernando',
    phone: '0771000007',
    role: 'collector',
    language: 'en',
    district: admin.district,
    factoryId: admin.factoryId,
    passwordHash: admin.passwordHash,
  });
};
