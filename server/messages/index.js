import { MINUTE_MS } from '../../domain/calendar.js';
import { threadIdOf } from '../../domain/records/messages.js';
import devices from './devices.js';
import messages from './messages.js';

const sample = async ({ users, create }) => {
  const write = (account, other, minutesAgo, text) =>
    create(account, 'messages', {
      threadId: threadIdOf({ growerId: users.grower.growerId, otherId: users[other].id }),
      at: new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString(),
      text,
    });
  await write('grower', 'provider', 300, 'කප්පාදු කිරීමට ලබන සතියේ එන්න පුළුවන්ද?');
  await write('grower', 'inspector', 200, 'මගේ ඉඩම බලන්න එන්නේ කවදාද?');
  await write('inspector', 'inspector', 100, 'සිකුරාදා උදේ 9ට එනවා. ඔප්පුව සූදානම් කර තබන්න.');
};

export default { resources: [messages], routes: devices, sample };
