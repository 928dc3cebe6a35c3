import { gunzipSync } from 'node:zlib';

// Ways for `phone.link` to behave.

export const working = (request, send) => send(request);

export const down = () => Promise.reject(new Error('No signal'));

export const losingReplies = (request, send) => send(request).then(down);

export const answering = (status, data) => async () => ({ status, data, headers: {} });

export const portal = answering(200, '<html><body>Recharge your account</body></html>');

/** A SIM with no credit: the request leaves, and nothing ever comes back. */
export const silent = ({ signal }) =>
  new Promise((_, reject) => {
    signal.addEventListener('abort', reject);
  });

export const textOf = ({ data }) => String(Buffer.isBuffer(data) ? gunzipSync(data) : data);

/** Makes the server's pages small, so that a few records take several. */
export const inPagesOf = (limit) => (request, send) => {
  if (request.url !== '/sync') return send(request);
  const data = JSON.stringify({ ...JSON.parse(textOf(request)), limit });
  return send({ ...request, data, headers: request.headers.concat({ 'Content-Encoding': false }) });
};
