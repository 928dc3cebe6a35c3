import { MAX_BATCH, MAX_PAGE, USUAL_PAGE } from '@tea-grower/domain/wire';
import { TIMEOUT_MS } from '../api/createClient.js';

const AIM_MS = TIMEOUT_MS / 2;
const LEAST_SHARE = 1 / MAX_BATCH;

/** Sizes batches and pages so that a request fits in the time limit on the present link. */
export default () => {
  // Of the largest batch, and of the usual page.
  let share = 1;
  const scale = (factor) => {
    share = Math.min(MAX_PAGE / USUAL_PAGE, Math.max(LEAST_SHARE, share * factor));
  };
  return {
    batchSize: () => Math.min(MAX_BATCH, Math.ceil(MAX_BATCH * share)),
    pageSize: () => Math.ceil(USUAL_PAGE * share),
    /** Only a request that was cut to size shows that the link could carry more. */
    answered: (elapsedMs, wasFull) => {
      if (wasFull || elapsedMs > AIM_MS) scale(Math.min(4, AIM_MS / Math.max(1, elapsedMs)));
    },
    /** A request that fails at once met no link, rather than a slow one. */
    unanswered: (elapsedMs) => {
      if (elapsedMs > AIM_MS) scale(1 / 4);
    },
  };
};
