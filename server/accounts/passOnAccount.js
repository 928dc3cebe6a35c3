import { ownDetailsOf } from '../../domain/records/growers.js';
import { describeCenter } from '../centers/centers.js';
import { relist } from '../providers/listing.js';
import { dropCodes } from './codes.js';

/** Carries a change of an account to what depends on it. */
export default async ({ tx, record: user }) => {
  if (user.growerId) await tx.update('growers', user.growerId, ownDetailsOf(user));
  for (const id of user.centerIds) {
    const record = await tx.get('centers', id);
    await tx.update('centers', id, await describeCenter({ tx, record }));
  }
  if (user.role === 'provider') await relist({ tx, record: { providerId: user.id } });
  if (user.status === 'suspended') await dropCodes(tx, { issuerId: user.id });
};
