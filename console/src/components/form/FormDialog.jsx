import { useId, useLayoutEffect, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useFormSubmit from '../../../../src/hooks/useFormSubmit';
import ActionButton from '../common/ActionButton';
import AlertBanner from '../common/AlertBanner';
import { toastShown } from '../../store/workspaceSlice';

/** Modal while mounted. `onSubmit(values)` returns the promise of a mutation; `onClose` receives its data on success. */
export default function FormDialog({
  form,
  title,
  text,
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dialogRef = useRef(null);
  const titleId = useId();
  const { isDirty } = form.formState;

  async function sendValues(values) {
    const data = await onSubmit(values).unwrap();
    dispatch(toastShown(t('console.saved')));
    onClose(data);
  }

  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, sendValues, 'console');

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    // Closing before removal returns the focus to the control that opened the dialog.
    return () => dialog.close();
  }, []);

  function handleSubmit(event) {
    event.preventDefault();
    // A half-typed date has the value "", which would clear the stored date.
    const incompleteControl = [...event.target.elements].find(control => control.validity.badInput);
    if (incompleteControl) {
      incompleteControl.reportValidity();
    } else {
      submitForm();
    }
  }

  function handleCancel(event) {
    event.preventDefault();
    // The browser closes the dialog on a repeated Escape, whatever the answer would be.
    // eslint-disable-next-line no-alert
    if (!isDirty || !event.cancelable || window.confirm(t('common.discard.title'))) {
      onClose();
    }
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={handleCancel}
      className="card m-auto w-lg p-6 font-normal text-on-surface shadow-xl backdrop:bg-backdrop"
    >
      <FormProvider {...form}>
        <form noValidate onSubmit={handleSubmit} className="space-y-3">
          <div>
            <h2 id={titleId} className="text-lg font-bold">
              {title}
            </h2>
            <p className="text-on-surface-variant">{text}</p>
          </div>
          {children}
          <AlertBanner>{errorText}</AlertBanner>
          <div className="flex justify-end gap-2 pt-2">
            <ActionButton onClick={handleCancel}>{t('common.back')}</ActionButton>
            <ActionButton
              type="submit"
              variant={isDestructive ? 'destructive' : 'primary'}
              isDisabled={isSubmitting}
            >
              {submitLabel ?? t('common.save')}
            </ActionButton>
          </div>
        </form>
      </FormProvider>
    </dialog>
  );
}
