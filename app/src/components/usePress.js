import { useRef, useState } from 'react';
import { useT } from '../i18n';
import asProblem from './asProblem';
import toast from './toast';

/** Runs `onPress` once at a time: presses are ignored while its promise runs. A failure is toasted. */
export default (onPress) => {
  const t = useT();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const press = async () => {
    if (running.current) return;
    running.current = true;
    try {
      const result = onPress();
      if (result?.then) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      toast(t.problem(asProblem(error)), 'error');
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return [press, busy];
};
