import Problem from '@tea-grower/domain/Problem';
import { sameValue } from '@tea-grower/domain/sameValue';
import { readTypedMeasure } from '@tea-grower/domain/typedMeasure';
import { useCallback, useRef, useState } from 'react';
import { buzzWarning } from '../../services/buzz';
import usePress from '../usePress';
import { ERASE } from './Keypad';

const MOST_TYPED = 200;

const afterKey = (text, key) => {
  if (key === ERASE) return text.slice(0, -1);
  const reading = text.split('+').at(-1);
  const isSlip = (key === '+' && reading === '') || (key === '.' && reading.includes('.'));
  return isSlip || text.length >= MOST_TYPED ? text : text + key;
};

/** Routes the keypad to the active field, and holds back problems until the first try at saving. */
export default ({ typed, onChange, isSure = () => true, onSave }) => {
  const [active, setActive] = useState('grossKg');
  const [hasTried, setHasTried] = useState(false);
  const inputs = useRef({});
  const latest = useRef(null);
  // The first key in a remembered field replaces its value.
  const isFresh = useRef(false);
  const { measure, steps, problems } = readTypedMeasure(typed);

  const activate = (name) => {
    isFresh.current = name !== 'grossKg';
    setActive(name);
  };

  const change = (name, text) => {
    isFresh.current = false;
    onChange({ ...typed, [name]: text });
  };

  const moveTo = (name) => {
    inputs.current[name].focus();
    activate(name);
  };

  const pressKey = (key) => {
    const name = key === '+' ? 'grossKg' : active;
    if (name !== active) moveTo(name);
    change(name, afterKey(isFresh.current ? '' : typed[name], key));
  };

  const saveIfSure = async () => {
    if (!(await isSure(measure))) return;
    // Tags are still heard behind a question, and one more bag may be another net weight.
    if (!sameValue(latest.current.bagIds, typed.bagIds)) throw new Problem('bag_added');
    await onSave(measure);
  };

  const submit = () => {
    if (measure) return saveIfSure();
    setHasTried(true);
    buzzWarning();
    const wrong = Object.keys(problems).find((name) => inputs.current[name]);
    if (wrong) moveTo(wrong);
    return undefined;
  };
  const [save] = usePress(submit, { showsBusy: false });

  // Stable handlers spare the keypad a render at each key.
  latest.current = { pressKey, save, bagIds: typed.bagIds };

  return {
    steps,
    problems: hasTried ? problems : {},
    keypad: {
      onKey: useCallback((key) => latest.current.pressKey(key), []),
      onSave: useCallback(() => latest.current.save(), []),
    },
    field: (name) => ({
      ref: (input) => {
        inputs.current[name] = input;
      },
      value: typed[name],
      maxLength: MOST_TYPED,
      isActive: active === name,
      isWrong: hasTried && name in problems,
      onFocus: () => activate(name),
      onChangeText: (text) => change(name, text),
      onSubmitEditing: save,
      testID: name,
    }),
  };
};
