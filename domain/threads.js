import compareText from './compareText.js';
import { threadIdOf } from './records/messages.js';
import { isGrower } from './roles.js';

export const isUnread = (message, user) => message.senderId !== user.id && !message.readAt;

const newestFirst = (a, b) => compareText(b.at, a.at) || compareText(b.id, a.id);

/** The people whom an account's own records let it write to, as { id, growerId, otherId, name, role }. */
export const contactsOf = (user, { users, services, requests, lands }) => {
  const adviser = (otherId, name, role) => ({ growerId: user.growerId, otherId, name, role });
  const people = isGrower(user)
    ? [
        ...requests
          .filter(({ kind, targetId }) => kind === 'service' && targetId)
          .map(({ targetId, targetName }) => adviser(targetId, targetName, 'provider')),
        ...services.map(({ providerId, providerName }) =>
          adviser(providerId, providerName, 'provider'),
        ),
        ...users
          .filter(({ role }) => role === 'inspector')
          .map(({ id, name, role }) => adviser(id, name, role)),
      ]
    : [...requests, ...lands].map(({ growerId, growerName }) => ({
        growerId,
        otherId: user.id,
        name: growerName,
        role: 'grower',
      }));
  const byId = new Map(people.map((one) => [threadIdOf(one), one]));
  return Array.from(byId, ([id, one]) => ({ id, ...one }));
};

/** An account's threads, latest first: a contact, with its `messages` (newest first) and `unread` count. */
export const threadsOf = (user, messages, contacts) => {
  const groups = new Map();
  for (const message of [...messages].sort(newestFirst)) {
    if (!groups.has(message.threadId)) groups.set(message.threadId, []);
    groups.get(message.threadId).push(message);
  }
  const known = new Map(contacts.map((contact) => [contact.id, contact]));
  return [...groups].map(([id, inThread]) => {
    // The server adds the names, so a message that is still queued has none.
    const { growerId, otherId, ...named } = inThread.find((one) => one.otherName) ?? inThread[0];
    return {
      id,
      growerId,
      otherId,
      ...(isGrower(user)
        ? { name: named.otherName, role: named.otherRole }
        : { name: named.growerName, role: 'grower' }),
      ...known.get(id),
      messages: inThread,
      unread: inThread.filter((message) => isUnread(message, user)).length,
    };
  });
};
