import { createContext } from 'react';

/**
 * `{ enter(id), topId, question }`. An iPhone shows a second modal only from inside the first, so the
 * top sheet draws the open question.
 */
export const QuestionContext = createContext({ enter: () => {} });

/** A ref to the function that shows a failure inside a sheet while it is open, as a toast would be under it. */
export const SheetFailureContext = createContext(null);
