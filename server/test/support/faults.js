import { setTimeout as sleep } from 'node:timers/promises';

/** Resources whose creates first call `faults.beforeCreate(kind, record)`, which may throw. */
export const withFaults = (resources, faults) =>
  Object.fromEntries(
    Object.entries(resources).map(([kind, resource]) => {
      const prepare = (context) => {
        faults.beforeCreate?.(kind, context.record);
        return resource.create.prepare?.(context);
      };
      return [
        kind,
        resource.create ? { ...resource, create: { ...resource.create, prepare } } : resource,
      ];
    }),
  );

/** Makes the server obey `faults.delayMs`, `faults.failWith` (a status) and `faults.loseReplies`. */
export const addFaults = (app, faults) => {
  app.addHook('onRequest', async (request, reply) => {
    if (faults.delayMs) await sleep(faults.delayMs);
    return faults.failWith ? reply.code(faults.failWith).send() : undefined;
  });
  app.addHook('onSend', async (request) => {
    if (faults.loseReplies) request.socket.destroy();
  });
};
