import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Calls the server over HTTP as one account. `call` gives any answer; the rest insist on success. */
export default (url, session = {}) => {
  const call = async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(session.accessToken && { authorization: `Bearer ${session.accessToken}` }),
        ...headers,
      },
    });
    const answersJson = method !== 'HEAD' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };

  const succeed = (method) => async (path, body) => {
    const answer = await call(method, path, body);
    assert.ok(
      answer.status < 300,
      `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`,
    );
    return answer.body;
  };
  const get = succeed('GET');
  const post = succeed('POST');

  /** Every page of a list since a cursor, as one. */
  const changes = async (path, since = '') => {
    const page = await get(`${path}?since=${since}`);
    if (!page.more) return page;
    const rest = await changes(path, page.cursor);
    return {
      ...rest,
      items: [...page.items, ...rest.items],
      deleted: [...page.deleted, ...rest.deleted],
    };
  };

  return {
    ...session,
    call,
    get,
    post,
    put: succeed('PUT'),
    delete: succeed('DELETE'),
    changes,
    list: async (path) => (await changes(path)).items,
    create: (path, fields) => post(path, { id: randomUUID(), ...fields }),
    /** The code that a call is refused with. */
    refusal: async (method, path, body) => {
      const answer = await call(method, path, body);
      assert.ok(answer.status >= 400, `${method} ${path} was not refused`);
      return answer.body.code;
    },
  };
};
