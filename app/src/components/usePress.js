import { useContext, useRef, useState } from 'react';
import { useT } from '../i18n';
import asProblem from './asProblem';
import { SheetFailureContext } from './sheetContexts';
import toast from './toast';

/** Runs `onPress` once at a time: presses are ignored while its promise runs. A failure is shown. */
export default (onPress, { showsBusy = true } = {}) => {
  const t = useT();
  const showInSheet = useContext(SheetFailureContext);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const press = async (...given) => {
    if (running.current) return;
    running.current = true;
    showInSheet?.current?.(null);
    try {
      const result = onPress(...given);
      if (result?.then) {
        setBusy(showsBusy);
        await result;
      }
    } catch (error) {
      const problem = asProblem(error);
      if (showInSheet?.current) showInSheet.current(problem);
      else toast(t.problem(problem), 'error');
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return [press, busy];
};
