import { parseTypedNumber } from '@tea-grower/domain/decimal';
import { initialOf, parseFields } from '@tea-grower/domain/parseFields';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import asProblem from '../asProblem';

const isNumeric = (type) => type?.storage === 'units' || type?.storage === 'real';

const mapValues = (values, convert) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, convert(value, name)]));

/** A form keeps numbers as they were typed. This reads them, giving NaN for what is no number. */
export const readTyped = (fields, typed) =>
  mapValues(typed, (value, name) =>
    isNumeric(fields[name]) && typeof value === 'string' ? parseTypedNumber(value) : value,
  );

const typedFrom = (fields, initial) => {
  const declared = Object.entries(fields).filter(([, type]) => !type.derived);
  const values = { ...mapValues(Object.fromEntries(declared), initialOf), ...initial };
  return mapValues(values, (value, name) =>
    isNumeric(fields[name]) && typeof value === 'number' ? String(value) : (value ?? null),
  );
};

/**
 * A react-hook-form form whose rules are the domain's `fields`. `submit()` checks the input and calls
 * `onSubmit(values)`; a Problem thrown by either is shown at its field, or else above the button.
 * With `unchecked`, `onSubmit` gets the input as read, and does the checking itself.
 */
export default ({ fields, initial, onSubmit, unchecked }) => {
  const [defaultValues] = useState(() => typedFrom(fields, initial));
  const methods = useForm({ defaultValues });
  // The fields on screen, in order, each with a ref to its text input if it has one.
  const [shown] = useState(() => new Map());
  const working = useRef(false);

  const showProblem = (error) => {
    const { all } = asProblem(error);
    for (const problem of all) {
      const name = shown.has(problem.field) ? problem.field : 'root.form';
      methods.setError(name, { type: problem.code, problem });
    }
    const first = [...shown.keys()].find((name) => all.some(({ field }) => field === name));
    shown.get(first)?.current?.focus();
  };

  /** Runs one task at a time, with no question asked if it leaves the screen. */
  const attempt = async (task) => {
    if (working.current) return;
    working.current = true;
    try {
      await task();
    } catch (error) {
      showProblem(error);
    } finally {
      working.current = false;
    }
  };

  const save = (typed) =>
    attempt(async () => {
      const input = readTyped(fields, typed);
      await onSubmit(unchecked ? input : parseFields(fields, input));
    });

  const submit = async () => {
    if (working.current) return;
    methods.clearErrors();
    await methods.handleSubmit(save)();
  };

  const focusAfter = (name) => {
    const names = [...shown.keys()];
    const next = names.slice(names.indexOf(name) + 1).find((other) => shown.get(other).current);
    return next ? shown.get(next).current.focus() : submit();
  };

  return { ...methods, fields, shown, working, submit, attempt, showProblem, focusAfter };
};
