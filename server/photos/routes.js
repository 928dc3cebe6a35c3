import { ANY_ID, clientId } from '../../domain/fields.js';
import { MAX_PHOTO_BYTES, photoUrlOf } from '../../domain/photos.js';
import Problem from '../../domain/Problem.js';
import { ROLES } from '../../domain/roles.js';
import uploadsOf from '../http/uploads.js';
import { digest, serverId } from '../ids.js';
import imageTypeOf from './imageTypeOf.js';
import { findReadable, keepPhoto } from './storage.js';

const { acceptUploads, uploadedBytes } = uploadsOf({
  maxBytes: MAX_PHOTO_BYTES,
  tooBig: () =>
    new Problem('photo_too_big', { field: 'file', megabytes: MAX_PHOTO_BYTES / 2 ** 20 }),
  missing: () => new Problem('required', { field: 'file' }),
});

export default async (app) => {
  await acceptUploads(app);

  const upload = {
    access: ['grower', 'inspector'],
    query: { id: clientId({ optional: true }) },
    takesFile: true,
    summary: 'Upload a photo, under an id of your own if given. Answers { id, url }',
  };
  app.post('/photos', { config: upload }, async (request, reply) => {
    const { actor, input } = request;
    const bytes = await uploadedBytes(request);
    const photo = { uploaderId: actor.id, type: imageTypeOf(bytes), digest: digest(bytes), bytes };
    // With no id given, the same picture from the same account still makes one photo.
    const id = input.id ?? serverId('p', digest(actor.id + photo.digest));
    const isNew = await app.store.write((tx) => keepPhoto(tx, { id, ...photo }));
    return reply.code(isNew ? 201 : 200).send({ id, url: photoUrlOf(id) });
  });

  const read = {
    access: ROLES,
    fileType: 'image/*',
    summary: 'A photo, for its uploader and those who see its record',
  };
  app.get('/photos/:id', { config: read }, async ({ actor, params: { id } }, reply) => {
    const photo = ANY_ID.test(id) && (await findReadable(app.store.read(), actor, id));
    if (!photo) throw new Problem('not_found');
    return reply
      .type(photo.type)
      .headers({
        'cache-control': 'private, max-age=86400',
        vary: 'Authorization',
        'x-content-type-options': 'nosniff',
      })
      .send(photo.bytes);
  });
};
