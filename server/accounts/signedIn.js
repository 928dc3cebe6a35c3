import { loadActor } from './actor.js';
import { deviceKeyOf } from './guesses.js';

const ACCESS_TOKEN_LIFE = '15m';

/** The answer of every route that signs someone in. */
export default async (app, { id, userId, refreshToken }) => {
  const actor = await loadActor(app.store.read(), userId);
  return {
    accessToken: app.jwt.sign({ sid: id }, { expiresIn: ACCESS_TOKEN_LIFE, noTimestamp: true }),
    refreshToken,
    deviceKey: deviceKeyOf(app.store, actor),
    user: app.store.resources.users.show(actor, actor),
  };
};
