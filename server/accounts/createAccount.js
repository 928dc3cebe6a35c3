import Problem from '../../domain/Problem.js';
import { isBuyer, isGrower } from '../../domain/roles.js';
import { serverId, sign } from '../ids.js';

/**
 * Adds an account, and a grower's own record. `grants` are rights beyond a newcomer's.
 * The id follows from the phone number, so that someone who must register again after a restore
 * finds the queue that their phone kept under it.
 */
export default async (
  tx,
  secret,
  { name, phone, role, language, district, factoryId, passwordHash },
  grants,
) => {
  if (await tx.findOne('users', { phone })) throw new Problem('phone_taken', { field: 'phone' });
  const key = sign(secret, `account/${phone}`);
  const id = serverId('u', key);
  const user = {
    id,
    authId: id,
    name,
    phone,
    role,
    language,
    district,
    passwordHash,
    status: 'pending',
    createdAt: tx.now,
  };

  if (isGrower(user)) {
    user.status = 'active';
    user.growerId = tx.insert('growers', {
      id: serverId('g', key),
      userId: id,
      name,
      phone,
      district,
    }).id;
  }
  if (role === 'inspector') user.districts = [district];
  if (isBuyer(user) && factoryId) {
    const factory = await tx.get('factories', factoryId);
    if (!factory) throw new Problem('reference_unknown', { field: 'factoryId' });
    Object.assign(user, { factoryId, district: factory.district });
  }
  return tx.insert('users', { ...user, ...grants });
};
