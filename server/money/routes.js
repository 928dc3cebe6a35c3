import { count, instant, month, signedTotal } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import { paidRunFields } from '../../domain/records/payoutRuns.js';
import { OFFICE_ROLES } from '../../domain/roles.js';
import { XLSX_TYPE } from '../../domain/spreadsheetLimits.js';
import { loadActor, requireActive } from '../accounts/actor.js';
import { languageOf } from '../http/errors.js';
import { acceptUploads, uploadedBytes } from '../spreadsheets/uploads.js';
import preview from './preview.js';
import { confirmRuns, recoverFromFile, recoverFromTotal } from './recovery.js';
import { generatePayouts } from './runs.js';
import { unsealRun } from './runSeal.js';
import { ledgerFile, runFile } from './sheets.js';

const OF_MONTH = { month: month() };
const OF_RUN = { ...OF_MONTH, run: count({ max: 10_000 }) };

const requireRight = (actor, right) => {
  requireActive(actor);
  if (!actor[right]) throw new Problem('forbidden');
  return actor;
};

const addExports = (app) => {
  const addExport = (url, summary, query, makeFile) =>
    app.get(
      url,
      { config: { access: OFFICE_ROLES, query, fileType: XLSX_TYPE, summary } },
      async (request, reply) => {
        const { actor, input } = request;
        const file = await makeFile(app.store, actor, input, languageOf(request));
        const name = [url.split('/')[1], ...Object.values(input)].join('-');
        reply.type(XLSX_TYPE).header('content-disposition', `attachment; filename="${name}.xlsx"`);
        return file;
      },
    );
  addExport('/ledger/export', 'A month’s ledger as xlsx', OF_MONTH, ledgerFile);
  addExport('/payouts/export', 'The payouts of one run as xlsx', OF_RUN, runFile);
};

export default async (app) => {
  const { store } = app;
  const route = (summary, takes) => ({ config: { access: ['factory'], summary, ...takes } });

  /** Runs `work` as the account stands inside the transaction, if it has a right. */
  const writeWith = (right, work) => (request) =>
    store.write(async (tx) => {
      const actor = requireRight(await loadActor(tx, request.actor.id), right);
      const { run = null, payouts = [] } = (await work(tx, actor, request.input)) ?? {};
      return {
        run: run && store.resources.payoutRuns.show(run, actor),
        items: payouts.map((payout) => store.resources.payouts.show(payout, actor)),
      };
    });

  addExports(app);
  app.get(
    '/payouts/preview',
    route('What a month’s next run would hold', { query: OF_MONTH }),
    ({ actor, input }) => preview(store.read(), actor, input.month),
  );
  app.post(
    '/payouts',
    route('Generate a month’s next run of payouts', {
      input: { ...OF_MONTH, expectedLkr: signedTotal({ optional: true }) },
    }),
    writeWith('canPay', generatePayouts),
  );

  await acceptUploads(app);
  app.post(
    '/payouts/recover-file',
    route('After a restore, put back a paid run from its exported file', { takesFile: true }),
    async (request) => {
      requireRight(request.actor, 'isAdmin');
      const run = await unsealRun(store.secret, await uploadedBytes(request));
      return writeWith('isAdmin', (tx, actor) => recoverFromFile(tx, actor, run))(request);
    },
  );
  app.post(
    '/payouts/recover',
    route('After a restore, put back a paid run by its total', { input: paidRunFields }),
    writeWith('isAdmin', recoverFromTotal),
  );
  app.post(
    '/payouts/confirm',
    route('After a restore, confirm that every paid run is recorded', {
      input: { restoredAt: instant() },
    }),
    writeWith('isAdmin', confirmRuns),
  );
};
