import { readFileSync } from 'node:fs';
import { signatureOfStrokes } from '../../../domain/signature.js';

export const PICTURE = readFileSync(new URL('../../photos/sample.png', import.meta.url));

/** A picture that differs from those with another number. */
export const pictureNumber = (number) => Buffer.concat([PICTURE, Buffer.from(String(number))]);

/** A square of about 110 m a side, or `size` times that. */
export const square = (size = 1) =>
  [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
  ].map(([north, east]) => ({
    lat: 6.7 + north * size * 0.001,
    lng: 80.4 + east * size * 0.001,
  }));

export const aLand = (fields) => ({
  name: 'Kanda',
  tenure: 'owned',
  boundary: square(),
  ...fields,
});

const SIGNED = signatureOfStrokes(
  [
    [
      { x: 10, y: 10 },
      { x: 90, y: 40 },
    ],
  ],
  { width: 300, height: 200 },
);

export const aReport = (fields) => ({
  taskType: 'land',
  findings: 'All in order.',
  inspectorSig: SIGNED,
  growerSig: SIGNED,
  decision: 'approved',
  ...fields,
});

/** Sends a file to /photos, and gives the whole answer. */
export const upload = (client, bytes = PICTURE, query = '') => {
  const form = new FormData();
  form.append('file', new File([bytes], 'photo.jpg', { type: 'image/jpeg' }));
  return client.call('POST', `/photos${query}`, form);
};

/** A whole report, with a photo that this inspector has uploaded. */
export const reportBy = async (inspector, fields) =>
  aReport({ photoUrls: [(await upload(inspector)).body.url], ...fields });
