import { MAX_BATCH, MAX_PAGE } from '@tea-grower/domain/wire';
import { TIMEOUT_MS } from '../api/createClient.js';

const AIM_MS = TIMEOUT_MS / 2;
const LEAST_SHARE = 1 / MAX_BATCH;

/** Sizes batches and pages so that a request fits in the time limit on the present link. */
export default () => {
  // Of the largest batch. Pages start at half of the largest.
  let share = 1;
  const scale = (factor) => {
    share = Math.min(2, Math.max(LEAST_SHARE, share * factor));
  };
  return {
    batchSize: () => Math.min(MAX_BATCH, Math.ceil(MAX_BATCH * share)),
    pageSize: () => Math.ceil((MAX_PAGE / 2) * share),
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
