import Problem from '../../domain/Problem.js';
import { ownDetailsOf } from '../../domain/records/growers.js';
import { isBuyer, isGrower } from '../../domain/roles.js';
import { serverId, sign } from '../ids.js';

const keyOf = (secret, phone) => sign(secret, `account/${phone}`);

/** Where an application leaves a person. A grower needs no approval, and gets their own record. */
export const standingOf = async (tx, secret, person, application) => {
  const { role, district, factoryId } = application;
  const standing = {
    role,
    district,
    status: 'pending',
    declinedAt: null,
    factoryId: null,
    districts: role === 'inspector' ? [district] : [],
  };
  if (isGrower(application)) {
    const grower = tx.insert('growers', {
      id: serverId('g', keyOf(secret, person.phone)),
      userId: person.id,
      ...ownDetailsOf({ ...person, district }),
    });
    return { ...standing, status: 'active', growerId: grower.id };
  }
  if (!isBuyer(application) || !factoryId) return standing;
  const factory = await tx.get('factories', factoryId);
  if (!factory) throw new Problem('reference_unknown', { field: 'factoryId' });
  return { ...standing, factoryId, district: factory.district };
};

/**
 * Adds an account. `grants` are rights beyond a newcomer's.
 * The id follows from the phone number, so that someone who must register again after a restore
 * finds the queue that their phone kept under it.
 */
export default async (tx, secret, details, grants) => {
  const { name, phone, language, passwordHash } = details;
  if (await tx.findOne('users', { phone })) throw new Problem('phone_taken', { field: 'phone' });
  const id = serverId('u', keyOf(secret, phone));
  const person = { id, authId: id, name, phone, language, passwordHash, createdAt: tx.now };
  const standing = await standingOf(tx, secret, person, details);
  return tx.insert('users', { ...person, ...standing, ...grants });
};
