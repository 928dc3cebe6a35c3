import { choice, text } from '../../domain/fields.js';

const input = {
  token: text({ max: 500 }),
  platform: choice(['android', 'ios', 'web'], { initial: 'android' }),
};

/** Keeps one push token for each sign-in. A token belongs to whoever last signed in on its phone. */
export default async (app) => {
  const config = { access: 'account', input, summary: 'Store this phone’s push token' };
  app.post('/devices', { config }, ({ actor, sessionId, input: device }) =>
    app.store.write(async (tx) => {
      await tx.db.deleteFrom('devices').where('token', '=', device.token).execute();
      await tx.db
        .deleteFrom('devices')
        .where((eb) => eb.and({ userId: actor.id, sessionId }))
        .execute();
      tx.append('devices', { ...device, sessionId, userId: actor.id });
      return device;
    }),
  );
};
