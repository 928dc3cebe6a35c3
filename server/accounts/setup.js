import { SETUP_FRAGMENT, setupFields } from '../../domain/accountForms.js';
import { text } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import { publicRoute } from '../http/routeOptions.js';
import { randomToken, serverId } from '../ids.js';
import { dropCodes, findCode, issueCode } from './codes.js';
import createAccount from './createAccount.js';
import { hashPassword } from './passwords.js';
import { startSession } from './sessions.js';
import signedIn from './signedIn.js';

const issueLink = async (tx, purpose, address) => {
  const { code } = await issueCode(tx, purpose, randomToken());
  return new URL(SETUP_FRAGMENT + code, address).href;
};

/** A link that creates one factory and its admin, in the web app at `address`. */
export const issueSetupLink = (store, address) =>
  store.write((tx) => issueLink(tx, 'setup', address));

/** The same for a server with no factory, or null. Every such link dies with the first factory. */
export const issueFirstSetupLink = (store, address) =>
  store.write(async (tx) =>
    (await tx.findOne('factories', {})) ? null : issueLink(tx, 'firstSetup', address),
  );

const spendLink = async (tx, token) => {
  const link = (await findCode(tx, 'setup', token)) ?? (await findCode(tx, 'firstSetup', token));
  if (!link) throw new Problem('setup_link_spent');
  await dropCodes(tx, { purpose: link.purpose, subjectId: link.subjectId });
  await dropCodes(tx, { purpose: 'firstSetup' });
};

export const setupRoutes = (app) => {
  const { store } = app;
  const summary = 'Create a factory and its admin, with the secret of a setup link';

  app.post(
    '/auth/setup',
    publicRoute({ ...setupFields, token: text() }, summary),
    async ({ input }) => {
      const passwordHash = await hashPassword(input.password);
      const session = await store.write(async (tx) => {
        await spendLink(tx, input.token);
        const { factoryName: name, district } = input;
        const factory = tx.insert('factories', { id: serverId('f'), name, district });
        const details = { ...input, passwordHash, role: 'factory', factoryId: factory.id };
        const grants = { status: 'active', isAdmin: true, canPay: true };
        const admin = await createAccount(tx, store.secret, details, grants);
        tx.audit(admin, 'factories.create', factory, { name, district });
        return startSession(tx, admin.id);
      });
      return signedIn(app, session);
    },
  );
};
