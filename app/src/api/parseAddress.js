import Problem from '@tea-grower/domain/Problem';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;
const USUAL_PORTS = { http: '80', https: '443' };

/** A typed server address in one spelling, since the phone's records are stored under it. */
export default (typed) => {
  const parts = ADDRESS.exec(typed.trim());
  if (!parts) throw new Problem('address_invalid', { field: 'server' });
  const [, typedScheme = 'https', host, port, path] = parts;
  const scheme = typedScheme.toLowerCase();
  const unusualPort = port && port !== USUAL_PORTS[scheme] ? `:${port}` : '';
  return `${scheme}://${host.toLowerCase()}${unusualPort}${path}`;
};
