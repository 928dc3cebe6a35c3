import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useT } from '../../i18n';
import { useFormScope } from './FormScope';

/** Joins a control to its form. Gives `{ value, onChange, type, error, inputRef }`. */
export default (name) => {
  const t = useT();
  const { control, fields, shown, clearErrors } = useFormScope();
  const { field, fieldState } = useController({ name, control });
  const inputRef = useRef(null);
  useEffect(() => {
    shown.set(name, inputRef);
    return () => {
      shown.delete(name);
    };
  }, [name, shown]);
  const problem = fieldState.error?.problem;
  return {
    value: field.value,
    onChange: (value) => {
      field.onChange(value);
      clearErrors([name, 'root']);
    },
    type: fields[name] ?? {},
    error: problem && t.problem(problem),
    inputRef,
  };
};
