// Serves a database file, and is killed outright when it reaches the record with the given id.
import startServer from '../../../../server/test/support/startServer.js';

const [file, fatalId] = process.argv.slice(2);
const server = await startServer({ empty: true, location: { file } });
server.faults.beforeCreate = (kind, { id }) =>
  id === fatalId && process.kill(process.pid, 'SIGKILL');
process.stdout.write(`${server.url}\n`);
