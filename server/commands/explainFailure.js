import OperatorError from './OperatorError.js';

const LISTEN_ADVICE = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is in use. Stop what holds it, or choose another with --port.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Choose another with --port.`,
  EADDRNOTAVAIL: ({ address }) => `${address} is not an address of this computer. Check --host.`,
};

/** What to tell the operator about a failure of their setup. Undefined means a fault of ours. */
export default (error) => {
  const { code, syscall, message } = error.errors?.[0] ?? error;
  if (error instanceof OperatorError) return message;
  if (syscall === 'listen') return LISTEN_ADVICE[code]?.(error) ?? message;
  if (syscall === 'getaddrinfo')
    return `There is no host ${error.hostname}. Check --host and DATABASE_URL.`;
  // Only PostgreSQL's own errors have a severity.
  if (syscall === 'connect' || error.severity) {
    return `PostgreSQL cannot be used: ${message}. Check DATABASE_URL.`;
  }
  if (code?.startsWith?.('SQLITE_')) return `The data cannot be used: ${message}`;
  if (error.path) return `${error.path} cannot be used: ${message}`;
  if (message.startsWith('corrupted migrations')) {
    return 'This data was written by a newer Tea Grower. Install that version or a later one.';
  }
  return undefined;
};
