import axios from 'axios';
import Problem from '@tea-grower/domain/Problem';

export const TIMEOUT_MS = 15_000;

// Below this, gzip's own header costs more than it saves.
const GZIP_FROM_LENGTH = 500;

const isObject = (value) => typeof value === 'object' && value !== null;

/** Only our server's refusals carry a code. Anything else is a proxy's or a portal's page. */
const problemOf = ({ status, data }) => {
  if (isObject(data) && typeof data.code === 'string') {
    const problem = new Problem(data.code, { ...data.params, field: data.field });
    return Object.assign(problem, { status, message: data.message });
  }
  if (status === 413) return new Problem('too_big');
  return new Problem(status >= 500 ? 'server_unavailable' : 'no_connection');
};

const encode = async (body, gzip) => {
  const text = JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json' };
  if (!gzip || text.length < GZIP_FROM_LENGTH) return { data: text, headers };
  return { data: await gzip(text), headers: { ...headers, 'Content-Encoding': 'gzip' } };
};

/**
 * Makes the function that sends one request. It resolves with the body or rejects with a Problem.
 * After `no_connection` the server may or may not have acted.
 *
 * A request has `body` (JSON) or `form` (multipart), and may have `token`, `params` and
 * `responseType`. Forms and files may take any time while they keep moving. A `lean` request is
 * gzipped and names no language: it is sent so often that each byte counts.
 */
export default ({ address, language, gzip, timeoutMs = TIMEOUT_MS, adapter }) =>
  async (method, path, { body, form, lean, token, params, responseType } = {}) => {
    const payload = body === undefined ? { data: form } : await encode(body, lean && gzip);
    const deadline = new AbortController();
    let timer;
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => deadline.abort(), timeoutMs);
    };
    restartTimer();
    const response = await axios
      .request({
        adapter,
        method,
        baseURL: address,
        url: path,
        allowAbsoluteUrls: false,
        proxy: false,
        params,
        responseType,
        data: payload.data,
        transformRequest: (data) => data,
        headers: {
          Accept: false,
          'Content-Type': false,
          ...payload.headers,
          'Accept-Language': (!lean && language()) || false,
          Authorization: token ? `Bearer ${token}` : false,
        },
        signal: deadline.signal,
        validateStatus: null,
        onUploadProgress: form && restartTimer,
        onDownloadProgress: responseType && restartTimer,
      })
      .catch(() => {
        throw new Problem('no_connection');
      })
      .finally(() => clearTimeout(timer));

    const { status, data } = response;
    if (status < 300 && (status === 204 || responseType || isObject(data))) return data;
    if (responseType && status === 401) throw new Problem('signed_out');
    throw problemOf(response);
  };
