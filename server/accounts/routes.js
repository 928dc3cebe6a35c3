import { registrationFields, signInFields } from '../../domain/accountForms.js';
import { text } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import createAccount from './createAccount.js';
import { hashPassword, isPasswordOf } from './passwords.js';
import { endSession, renewSession, startSession } from './sessions.js';
import signedIn from './signedIn.js';

const tokenFields = { refreshToken: text() };

export default async (app) => {
  const { store } = app;
  const open = (input, summary) => ({ config: { access: 'public', input, summary } });

  app.post('/auth/register', open(registrationFields, 'Create an account'), async ({ input }) => {
    const passwordHash = await hashPassword(input.password);
    const session = await store.write(async (tx) => {
      const user = await createAccount(tx, store.secret, { ...input, passwordHash });
      return startSession(tx, user.id);
    });
    return signedIn(app, session);
  });

  app.post('/auth/login', open(signInFields, 'Sign in'), async ({ input }) => {
    const user = await store.read().findOne('users', { phone: input.phone });
    if (!(await isPasswordOf(user, input.password))) throw new Problem('wrong_password');
    return signedIn(app, await store.write((tx) => startSession(tx, user.id)));
  });

  app.post('/auth/refresh', open(tokenFields, 'Get a new access token'), async ({ input }) =>
    signedIn(app, await store.write((tx) => renewSession(tx, input.refreshToken))),
  );

  app.post('/auth/logout', open(tokenFields, 'Sign out'), async ({ input }) => {
    await store.write((tx) => endSession(tx, input.refreshToken));
    return {};
  });

  app.get(
    '/auth/me',
    { config: { access: 'account', summary: 'Read your own account' } },
    ({ actor }) => store.resources.users.show(actor, actor),
  );
};
