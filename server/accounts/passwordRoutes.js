import { passwordChangeFields, resetFields } from '../../domain/accountForms.js';
import Problem from '../../domain/Problem.js';
import { publicRoute, routeFor } from '../http/routeOptions.js';
import { targetId } from '../records/routes.js';
import { loadActor, requireActive } from './actor.js';
import { dropCodes, findCode, issueCode } from './codes.js';
import { deviceKeyOf, judgeGuess, ownBuckets, requireRoom, strangerBuckets } from './guesses.js';
import { hashPassword, isPasswordOf } from './passwords.js';
import { endSessionsOf, startSession } from './sessions.js';
import signedIn from './signedIn.js';

/** A code with which `user` may choose a new password. The operator is no `issuer`. */
export const issueResetCode = (tx, user, issuer) => {
  tx.audit(issuer, 'users.reset-code', user);
  return issueCode(tx, 'reset', user.id, issuer);
};

/** A grower with an account is at a factory only by their own claim or request. */
const belongsTo = async (tx, user, factoryId) => {
  const member = user.growerId ? await tx.get('growers', user.growerId) : user;
  return user.status !== 'pending' && member.factoryId === factoryId;
};

const setPassword = async (tx, user, fields, keptSessionId) => {
  await tx.update('users', user.id, fields);
  await endSessionsOf(tx, user.id, keptSessionId);
  await dropCodes(tx, { purpose: 'reset', subjectId: user.id });
};

export default (app) => {
  const { store } = app;

  app.post(
    '/auth/password',
    routeFor('account', passwordChangeFields, 'Change your password, ending your other sign-ins'),
    async ({ actor, input, sessionId }) => {
      const buckets = ownBuckets(`change/${actor.id}`);
      await requireRoom(store.db, buckets);
      const isRight = await isPasswordOf(actor, input.currentPassword);
      const passwordHash = isRight && (await hashPassword(input.password));
      const refusal = new Problem('current_password_wrong', { field: 'currentPassword' });
      return judgeGuess(store, buckets, refusal, async (tx) => {
        const present = await tx.get('users', actor.id);
        if (!isRight || present.passwordHash !== actor.passwordHash) return false;
        await setPassword(tx, actor, { passwordHash }, sessionId);
        tx.audit(actor, 'users.password', actor);
        return { deviceKey: deviceKeyOf(store, { ...actor, passwordHash }) };
      });
    },
  );

  app.post(
    '/users/:id/reset-code',
    routeFor(['factory'], undefined, 'Issue a reset code for one of your factory’s people'),
    (request) =>
      store.write(async (tx) => {
        const actor = await loadActor(tx, request.actor.id);
        requireActive(actor);
        if (!actor.isAdmin) throw new Problem('forbidden');
        const user = await tx.get('users', targetId(request));
        if (!user || !(await belongsTo(tx, user, actor.factoryId))) throw new Problem('not_found');
        if (user.id === actor.id) throw new Problem('not_oneself');
        return issueResetCode(tx, user, actor);
      }),
  );

  app.post(
    '/auth/reset',
    publicRoute(resetFields, 'Choose a new password with a reset code, and sign in'),
    async ({ input, ip }) => {
      const buckets = strangerBuckets(`reset/${input.phone}`, ip);
      await requireRoom(store.db, buckets);
      const passwordHash = await hashPassword(input.password);
      const refusal = new Problem('code_wrong', { field: 'code' });
      const session = await judgeGuess(store, buckets, refusal, async (tx) => {
        const user = await tx.findOne('users', { phone: input.phone });
        const code = await findCode(tx, 'reset', input.code);
        if (!user || code?.subjectId !== user.id) return undefined;
        await setPassword(tx, user, { passwordHash, passwordResetAt: tx.now });
        tx.audit(user, 'users.reset', user, { issuerId: code.issuerId });
        return startSession(tx, user.id);
      });
      return signedIn(app, session);
    },
  );
};
