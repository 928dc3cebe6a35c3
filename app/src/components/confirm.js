import { createRef } from 'react';

export const confirmHost = createRef();

/**
 * Asks a question in a sheet, and resolves with whether the answer was yes.
 * Takes `{ title, message, confirmLabel, cancelLabel }`. Alert does nothing in a browser.
 */
export default (question) => confirmHost.current.ask(question);
