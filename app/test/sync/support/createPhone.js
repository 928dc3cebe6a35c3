import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import axios from 'axios';
import kinds from '../../../../domain/records/index.js';
import createApi from '../../../src/api/createApi.js';
import createClient from '../../../src/api/createClient.js';
import { withLock } from '../../../src/services/tabs.js';
import createEngine from '../../../src/sync/createEngine.js';
import createIds from '../../../src/sync/createIds.js';
import watchRecords from '../../../src/sync/watchRecords.js';
import createDisk from './createDisk.js';

// A period that overlaps every shelf.
export const ALL_TIME = '';

let phoneCount = 0;

/**
 * The app's real API client and sync engine, on a disk and a clock that a test controls.
 * Every request passes through `phone.link(request, deliver)`, which a test may replace.
 */
export default ({ address, session, disk = createDisk(), deliver, timeoutMs }) => {
  phoneCount += 1;
  const lockPrefix = phoneCount;
  const phone = {
    disk,
    session,
    clockErrorMs: 0,
    link: (request, send) => send(request),
  };

  /** Starts another copy of the app on the same disk, as a second browser tab does. */
  phone.openTab = () => {
    const { user } = phone.session;
    let isDead = false;
    const launch = {
      isDead: () => isDead,
      kill: () => {
        isDead = true;
      },
    };
    const adapter = async (request) => {
      if (isDead) throw new Error('The app was killed');
      // Phones and browsers add a form's own type. Node's adapter does only if there is no such header.
      if (request.data instanceof FormData) request.headers.delete('Content-Type');
      return phone.link(request, deliver ?? axios.getAdapter('http'));
    };
    const client = createClient({
      address,
      adapter,
      timeoutMs,
      gzip: gzipSync,
      language: () => 'en',
    });
    const api = createApi(client, {
      read: () => phone.session?.user.id === user.id && phone.session,
      renew: (renewed) => Object.assign(phone, { session: renewed }),
      end: () => Object.assign(phone, { session: null }),
    });
    const engine = createEngine({
      user,
      api,
      storage: disk.open(user.id, launch),
      lock: (name, task) => withLock(`${lockPrefix}/${user.id}/${name}`, task),
      newId: createIds(randomBytes),
      now: () => Date.now() + phone.clockErrorMs,
      uploads: phone.uploads,
    });

    /** What a screen would read. */
    const view = async (kind, period = ALL_TIME) => {
      const periods = kinds[kind].shelf && period !== null ? [period] : [];
      const release = engine.replica.hold(kind, periods);
      await engine.replica.transact();
      const shown = watchRecords(engine.replica, kind, periods)();
      release();
      return shown;
    };

    return {
      ...launch,
      api,
      engine,
      changes: engine.changes,
      sync: engine.sync,
      status: engine.readStatus,
      attention: () => engine.replica.overlay.attention,
      view,
      find: async (kind, id) => (await view(kind)).listed.find((record) => record.id === id),
    };
  };

  /** Kills the app and starts it again, as whoever `phone.session` is now. */
  phone.restart = async () => {
    phone.kill?.();
    disk.spare();
    Object.assign(phone, phone.openTab());
    await phone.engine.replica.transact();
    return phone;
  };

  return phone.restart();
};
