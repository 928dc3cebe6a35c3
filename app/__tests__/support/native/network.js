import { gzipSync } from 'node:zlib';
import { DeviceEventEmitter } from 'react-native';
import { files } from './files';

// A test may give the app React Native's own.
const NodeFormData = FormData;

const underWay = new Map();
let lastId = 0;
let online = true;

// Read now, as a sync that was under way can still call after Jest has stopped loading modules.
const events = DeviceEventEmitter;

const emit = (event, ...args) => events.emit(event, args);

const connection = () => ({
  type: online ? 'cellular' : 'none',
  isConnected: online,
  details: online ? { isConnectionExpensive: true } : null,
});

/** A phone reads each file of a form from its address. */
const formOf = (parts) => {
  const form = new NodeFormData();
  for (const { fieldName, uri, name, type } of parts) {
    const bytes = files.written.get(uri.replace('file://', ''));
    if (!bytes) throw new Error(`Could not retrieve file for uri ${uri}`);
    form.append(fieldName, new File([bytes], name, { type }));
  }
  return form;
};

/** Both platforms gzip a string body themselves when the header asks for it. */
const bodyOf = ({ data, headers }) => {
  if (data.formData) return formOf(data.formData);
  if (data.base64) return Buffer.from(data.base64, 'base64');
  const gzip = new Headers(headers).get('content-encoding') === 'gzip';
  return gzip ? gzipSync(data.string) : data.string;
};

const send = async (id, request, signal) => {
  const { method, url, headers, timeout } = request;
  const timer = timeout && setTimeout(() => underWay.get(id)?.abort(), timeout);
  try {
    await Promise.resolve();
    if (!online) throw new Error('The Internet connection appears to be offline.');
    const response = await fetch(url, { method, headers, body: bodyOf(request), signal });
    const body = Buffer.from(await response.arrayBuffer());
    emit('didReceiveNetworkResponse', id, response.status, Object.fromEntries(response.headers));
    emit(
      'didReceiveNetworkData',
      id,
      body.toString(request.responseType === 'base64' ? 'base64' : 'utf8'),
    );
    emit('didCompleteNetworkResponse', id, '', false);
  } catch (error) {
    // As on a phone, a timeout is not told apart from any other failure.
    emit('didCompleteNetworkResponse', id, error.message, false);
  } finally {
    clearTimeout(timer);
    underWay.delete(id);
  }
};

/** The phone's radio. Requests pass through React Native's XMLHttpRequest to real sockets. */
export const network = {
  networkingModule: {
    sendRequest(request, onCreated) {
      lastId += 1;
      const controller = new AbortController();
      underWay.set(lastId, controller);
      onCreated(lastId);
      controller.ended = send(lastId, request, controller.signal);
    },
    abortRequest: (id) => underWay.get(id)?.abort(),
  },
  netInfoModule: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => connection(),
  },
  /** Cuts the link, and waits until the requests under way have been told. */
  async hangUp() {
    network.setOnline(false);
    await Promise.all([...underWay.values()].map(({ ended }) => ended));
  },
  setOnline(value) {
    online = value;
    if (!online) underWay.forEach((controller) => controller.abort());
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
  },
};
