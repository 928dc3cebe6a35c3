import { loadActor } from '../../../../server/accounts/actor.js';
import createAccount from '../../../../server/accounts/createAccount.js';
import { startSession } from '../../../../server/accounts/sessions.js';
import signedIn from '../../../../server/accounts/signedIn.js';
import { performChange } from '../../../../server/records/performChange.js';

const ROLE_OF = {
  office: 'factory',
  dealer: 'dealer',
  collector: 'collector',
  relief: 'collector',
  grower: 'grower',
};

export const CENTERS = { home: 'center-home', other: 'center-other' };

export const growerId = (index) => `grower-${String(index).padStart(5, '0')}`;

const plainGrower = (index) => ({ name: `Grower ${index}`, leafBookNo: String(100 + index) });

/**
 * Gives an empty server one factory with two centres. The dealer and `collector` work at the home
 * centre, which has all the growers, and `relief` at the other. Returns each account's session.
 */
export default async (app, { growerCount = 3, growerAt = plainGrower } = {}) => {
  const sessions = await app.store.write(async (tx) => {
    const place = { district: 'Ratnapura' };
    const factory = tx.insert('factories', {
      id: 'f.test',
      name: 'Kalu Ganga Tea Factory',
      ...place,
    });
    const users = {};
    for (const [index, [name, role]] of Object.entries(ROLE_OF).entries()) {
      const details = { name, role, phone: `077500000${index}`, language: 'en', ...place };
      users[name] = await createAccount(
        tx,
        app.store.secret,
        { ...details, factoryId: factory.id, passwordHash: 'none' },
        { status: 'active', isAdmin: role === 'factory' },
      );
    }
    const create = async (kind, id, fields) =>
      performChange(tx, await loadActor(tx, users.office.id), { kind, op: 'create', id, fields });

    const dealerId = users.dealer.id;
    await create('centers', CENTERS.home, {
      name: 'Home',
      dealerId,
      collectorIds: [users.collector.id],
    });
    await create('centers', CENTERS.other, { name: 'Other', collectorIds: [users.relief.id] });
    await tx.update('growers', users.grower.growerId, {
      centerId: CENTERS.home,
      factoryId: factory.id,
      dealerId,
      leafBookNo: '1',
    });
    for (let index = 0; index < growerCount; index += 1) {
      await create('growers', growerId(index), { ...growerAt(index), centerId: CENTERS.home });
    }
    return Object.entries(users).map(([name, { id }]) => [name, startSession(tx, id)]);
  });
  const replies = sessions.map(async ([name, session]) => [name, await signedIn(app, session)]);
  return Object.fromEntries(await Promise.all(replies));
};
