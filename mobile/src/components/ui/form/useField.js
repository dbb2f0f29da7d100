import { createContext, useContext, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { fieldErrorMessage } from '../../../api/errors';

/** Our whole form object: react-hook-form's provider passes on only its own part. */
export const FormContext = createContext(null);

const isBlank = (value) =>
  typeof value === 'string' ? value.trim() === '' : value === null || value === undefined || value.length === 0;

/** Joins a control to the form around it. `check(value)` is the control's own rule, and returns a complaint's `{ code, limit }`. */
export function useField({ name, required, validate, ...props }, check) {
  const { control, labels, submit } = useContext(FormContext);
  const { label } = props;

  function firstError(value, values) {
    const complaint = isBlank(value) ? required && { code: 'required' } : check?.(value);
    return complaint ? fieldErrorMessage(complaint) : (validate?.(value, values) ?? true);
  }
  const { field, fieldState } = useController({ name, control, rules: { validate: firstError } });

  useEffect(() => {
    labels.set(name, label);
    return () => labels.delete(name);
  }, [labels, name, label]);

  function onChange(value, ...details) {
    field.onChange(value);
    props.onChange?.(value, ...details);
  }
  const error = fieldState.error && (fieldState.error.message || fieldErrorMessage({ code: 'invalid' }));
  return { ...props, required, value: field.value, onChange, onSubmit: submit, inputRef: field.ref, error };
}
