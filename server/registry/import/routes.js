import { applyChange } from '../../../domain/changes.js';
import describeProblem from '../../../domain/describeProblem.js';
import { choice, identifier } from '../../../domain/fields.js';
import Problem from '../../../domain/Problem.js';
import growers from '../../../domain/records/growers.js';
import { OFFICE_ROLES, worksAt } from '../../../domain/roles.js';
import { loadActor, requireActive } from '../../accounts/actor.js';
import { languageOf } from '../../http/errors.js';
import { digest, serverId } from '../../ids.js';
import { acceptUploads, uploadedBytes } from '../../spreadsheets/uploads.js';
import planImport, { withKeys } from './planImport.js';
import readList from './readList.js';

const QUERY = { centerId: identifier(), preview: choice(['true', 'false'], { initial: 'false' }) };
const PROBLEMS_LISTED = 200;
const GROWERS_SHOWN = 20;
const ID_LENGTH = 16;

const findCenter = async (reader, actor, centerId) => {
  const center = await reader.get('centers', centerId);
  if (!center || !worksAt(actor, center)) {
    throw new Problem('reference_unknown', { field: 'centerId' });
  }
  return center;
};

/**
 * A row gets the same id whenever it is imported, so cards and phones' weighings still find its
 * grower if the list is imported again after a restore. One who has left the factory keeps theirs.
 */
const idsFor = async (tx, { factoryId }, rows) => {
  const ids = rows.map(({ fingerprint }) =>
    serverId('g', digest(`${factoryId}/${fingerprint}`).slice(0, ID_LENGTH)),
  );
  await tx.preload('growers', ids);
  return Promise.all(
    ids.map(async (id) => ((await tx.getStored('growers', id)) ? serverId('g') : id)),
  );
};

const addGrowers = async (tx, actor, center, rows) => {
  const ids = await idsFor(tx, center, rows);
  const context = { user: actor, now: tx.now, madeAt: tx.now, refs: { centerId: center } };
  for (const [index, { values, fingerprint }] of rows.entries()) {
    const change = { op: 'create', id: ids[index] };
    const fields = { ...values, centerId: center.id };
    const { record } = applyChange(growers, change, fields, undefined, context);
    tx.insert('growers', { ...record, createdBy: actor.id, fingerprint });
  }
  tx.audit(actor, 'growers.import', center, { added: rows.length });
};

const applyImport = (store, userId, centerId, rows) =>
  store.write(async (tx) => {
    const actor = await loadActor(tx, userId);
    requireActive(actor);
    const center = await findCenter(tx, actor, centerId);
    const plan = await planImport(tx, actor, rows);
    if (plan.problems.length === 0 && plan.fresh.length > 0) {
      await addGrowers(tx, actor, center, plan.fresh);
    }
    return plan;
  });

const reportOf = ({ fresh, existing, problems }, language) => ({
  added: fresh.length,
  existing,
  problemRows: new Set(problems.map(({ row }) => row)).size,
  problems: problems
    .slice(0, PROBLEMS_LISTED)
    .map((problem) => ({ ...problem, message: describeProblem(problem, language) })),
  sample: fresh.slice(0, GROWERS_SHOWN).map(({ row, values }) => ({ row, ...values })),
});

const refusalOf = ({ problemRows, problems }, language) => {
  const code = 'import_has_problems';
  const params = { rows: problemRows, row: problems[0].row, first: problems[0].message };
  const message = describeProblem({ code, params }, language);
  return { code, message, field: 'file', params, problemRows, problems };
};

export default async (app) => {
  await acceptUploads(app);
  const { store } = app;
  const summary = 'Import growers from a CSV or xlsx file into a centre, or only preview that';

  app.post(
    '/growers/import',
    { config: { access: OFFICE_ROLES, query: QUERY, takesFile: true, summary } },
    async (request, reply) => {
      const { actor } = request;
      const { centerId, preview } = request.input;
      await findCenter(store.read(), actor, centerId);
      const rows = (await readList(await uploadedBytes(request))).map(withKeys);

      const language = languageOf(request);
      if (preview === 'true')
        return reportOf(await planImport(store.read(), actor, rows), language);
      const report = reportOf(await applyImport(store, actor.id, centerId, rows), language);
      return report.problemRows > 0 ? reply.code(400).send(refusalOf(report, language)) : report;
    },
  );
};
