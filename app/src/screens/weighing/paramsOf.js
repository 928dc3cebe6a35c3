import { dayOf } from '@tea-grower/domain/calendar';

/** The params of a screen about one weighing. The day says which part of the history to load. */
export default ({ id, at }) => ({ weighingId: id, day: dayOf(at) });
