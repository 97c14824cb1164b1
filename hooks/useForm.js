import { useRef, useState } from 'react';
import { useAsyncTask } from './useAsyncTask';
import { useExitGuard } from './useExitGuard';

/**
 * Holds a form's values and errors, and guards unsaved changes. Actions do the validation.
 * `restoredValues` are optional unsaved changes to start from.
 */
export function useForm(createInitialValues, restoredValues) {
  const [initialValues] = useState(createInitialValues);
  const [values, setValues] = useState(restoredValues ?? initialValues);
  const [submittedValues, setSubmittedValues] = useState(initialValues);
  const isCompleteRef = useRef(false);
  const { runTask, isRunning, error } = useAsyncTask();
  const exitGuard = useExitGuard(JSON.stringify(values) !== JSON.stringify(initialValues));

  function setValue(fieldName, value) {
    setValues((currentValues) => ({ ...currentValues, [fieldName]: value }));
  }

  /** Returns a field component's props. Its error shows until its value changes. */
  function getFieldProps(fieldName) {
    const isUnchanged = values[fieldName] === submittedValues[fieldName];
    return {
      value: values[fieldName],
      error: isUnchanged ? error?.fieldErrors?.[fieldName] : undefined,
      onChange: (value) => setValue(fieldName, value),
    };
  }

  /** Runs `saveValues(values)` and, if it resolves, `exitScreen(result)`. */
  function submitForm(saveValues, exitScreen) {
    // The button stays tappable while the screen animates out.
    if (isCompleteRef.current) {
      return;
    }
    setSubmittedValues(values);
    runTask(async () => {
      const result = await saveValues(values);
      isCompleteRef.current = true;
      exitGuard.releaseGuard();
      exitScreen(result);
    });
  }

  return {
    values,
    setValue,
    getFieldProps,
    submitForm,
    isSubmitting: isRunning,
    error: values === submittedValues ? error : null,
    exitGuard,
  };
}
