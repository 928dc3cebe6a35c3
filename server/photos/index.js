import { readFile } from 'node:fs/promises';
import { photoUrlOf } from '../../domain/photos.js';
import { digest, serverId } from '../ids.js';
import routes from './routes.js';
import { keepPhoto } from './storage.js';

/** Gives later samples `photo(account)`, which uploads a drawing of a tea field as that account. */
const sample = async ({ tx, users }) => {
  const bytes = await readFile(new URL('./sample.png', import.meta.url));
  const photo = async (account) => {
    const id = serverId('p');
    const uploaderId = users[account].id;
    await keepPhoto(tx, { id, uploaderId, type: 'image/png', digest: digest(bytes), bytes });
    await tx.flush();
    return photoUrlOf(id);
  };
  return { photo };
};

export default { routes, sample };
