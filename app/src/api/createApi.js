import Problem from '@tea-grower/domain/Problem';

/** The calls of an API, over a function that sends one request. */
export const verbsOf = (send) => ({
  get: (path, options) => send('get', path, options),
  post: (path, body = {}, options = {}) => send('post', path, { ...options, body }),
  put: (path, body = {}) => send('put', path, { body }),
  delete: (path) => send('delete', path),
  upload: (path, form, options) => send('post', path, { ...options, form }),
});

/**
 * The API as one account. `session.read()` gives that account's tokens, or nothing once it has
 * signed out, so that its changes never travel under the next person's name.
 */
export default (send, session) => {
  let renewal;

  const tokens = () => {
    const present = session.read();
    if (!present) throw new Problem('signed_out');
    return present;
  };

  const renew = async () => {
    const { refreshToken } = tokens();
    try {
      const reply = await send('post', '/auth/refresh', { body: { refreshToken } });
      if (!reply.accessToken) throw new Problem('no_connection');
      if (tokens().refreshToken === refreshToken) session.renew(reply);
    } catch (problem) {
      if (problem.status === 401 && session.read()?.refreshToken === refreshToken) session.end();
      throw problem;
    } finally {
      renewal = undefined;
    }
  };

  // The server says when a token has expired, because the phone's clock cannot be trusted to.
  return verbsOf(async (method, path, options) => {
    const attempt = () => send(method, path, { ...options, token: tokens().accessToken });
    try {
      return await attempt();
    } catch (problem) {
      if (problem.code !== 'signed_out' || !session.read()) throw problem;
      renewal ??= renew();
      await renewal;
      return attempt();
    }
  });
};
