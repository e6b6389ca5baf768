import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../utils/errorText';
import usePlatform from './usePlatform';

/**
 * Validates `form` and calls `sendValues(values)`, at most once at a time. An ApiError from it shows at its field,
 * or else as `errorText`; `area` names the translations that hold the error codes.
 */
export default function useFormSubmit(form, sendValues, area) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const [error, setError] = useState(null);
  const isSendingRef = useRef(false);

  function showError(apiError) {
    const fieldErrors = Object.entries(apiError.fields ?? {}).filter(([name]) => name in form.getValues());
    for (const [name, fieldError] of fieldErrors) {
      form.setError(
        name,
        { type: 'server', message: getErrorText(t, fieldError, area) },
        { shouldFocus: true },
      );
    }
    setError(fieldErrors.length > 0 ? null : apiError);
  }

  async function sendValidValues(values) {
    try {
      await sendValues(values);
      setError(null);
      haptics.confirm();
    } catch (apiError) {
      if (apiError instanceof Error) {
        throw apiError;
      }
      haptics.warn();
      showError(apiError);
    }
  }

  async function submitForm() {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    try {
      await form.handleSubmit(sendValidValues, () => haptics.warn())();
    } finally {
      isSendingRef.current = false;
    }
  }

  return {
    submitForm,
    dismissError: () => setError(null),
    isSubmitting: form.formState.isSubmitting,
    error,
    errorText: error && getErrorText(t, error, area),
  };
}
