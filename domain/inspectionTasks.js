import { isOpenRequest } from './requestStatus.js';

/** For each `taskType` of an inspection: the kind of record that it is about, and how to read one. */
export const TASKS = {
  land: {
    kind: 'lands',
    isTask: () => true,
    isOpen: (land) => land.verification === 'submitted',
    describe: (land) => ({ landId: land.id, landName: land.name, since: land.submittedAt }),
  },
  subsidy: {
    kind: 'requests',
    isTask: (request) => request.kind === 'subsidy',
    isOpen: isOpenRequest,
    describe: ({ payload, landName, createdAt }) => ({
      landId: payload.landId,
      landName,
      since: createdAt,
    }),
  },
};

/** The tasks that await a report, the longest waiting first. An unsent report closes its task too. */
export const queueOf = (recordsByKind, unsentReports) => {
  const reported = new Set(unsentReports.map(({ refId }) => refId));
  return Object.entries(TASKS)
    .flatMap(([taskType, { kind, isTask, isOpen, describe }]) =>
      recordsByKind[kind]
        .filter((record) => isTask(record) && isOpen(record) && !reported.has(record.id))
        .map((record) => ({
          id: record.id,
          taskType,
          growerName: record.growerName,
          ...describe(record),
        })),
    )
    .sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
};
