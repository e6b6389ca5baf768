import { useId } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** A labelled control of the surrounding form. `as` is input, textarea or select. */
export default function FormField({ name, as: Control = 'input', label, hint, ...controlProps }) {
  const { t } = useTranslation();
  const { register } = useFormContext();
  const error = useFormState({ name }).errors[name];
  const controlId = useId();
  const noteId = useId();
  const errorText = error?.type === 'server' ? error.message : error && t(error.message);

  return (
    <div className="min-w-0 flex-1 space-y-1">
      <label htmlFor={controlId} className="block font-medium">
        {label ?? t(`console.fields.${name}`)}
      </label>
      <Control
        id={controlId}
        aria-invalid={Boolean(error)}
        aria-describedby={noteId}
        autoComplete="off"
        className="form-control block"
        {...controlProps}
        {...register(name)}
      />
      <p id={noteId} aria-live="polite" className={error ? 'text-[13px] text-error' : 'secondary-text'}>
        {errorText ?? hint}
      </p>
    </div>
  );
}
