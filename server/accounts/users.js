import { text } from '../../domain/fields.js';
import users from '../../domain/records/users.js';
import { isBuyer, ROLES } from '../../domain/roles.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

const colleaguesAndClients = (user) => {
  if (isBuyer(user)) return [channel.factoryStaff(user.factoryId)];
  return user.status === 'active' ? user.districts.map(channel.districtGrowers) : [];
};

export default defineResource(users, {
  internal: { passwordHash: text() },
  audience: (user) => [
    channel.user(user.id),
    ...(user.status === 'pending' ? [] : colleaguesAndClients(user)),
  ],
  update: { roles: ROLES, allow: ({ actor, record }) => record.id === actor.id },
});
