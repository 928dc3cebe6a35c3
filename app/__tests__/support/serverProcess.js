/* The test server runs here, in plain Node, out of reach of Jest's mocks and transforms. */
import startServer from '../../../server/test/support/startServer.js';

const server = await startServer(JSON.parse(process.argv[2]));

process.on('message', (faults) => {
  Object.assign(server.faults, faults);
  process.send('set');
});
process.on('disconnect', () => server.close());
process.send(server.url);
