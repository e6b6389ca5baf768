import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { sendBreakdownRequest } from '../services/breakdownDraft';
import { draftEdited, selectBreakdownDraft, selectDraftSavedAtMs } from '../store/slices/breakdownSlice';
import { selectIsOnline } from '../store/slices/deviceSlice';
import { breakdownRequestSchema } from '../utils/breakdownRequest';
import useAssistanceCases from './useAssistanceCases';
import useFormatters from './useFormatters';
import useFormSubmit from './useFormSubmit';
import useGpsPin from './useGpsPin';

const EMPTY_VALUES = { pin: null, locationDescription: '', category: '', vehicleId: '', note: '' };

/** The request form and its draft. `failure` is `{ error, wasOnline }` of the last attempt, until `dismissFailure()`. */
export default function useBreakdownRequest({ profile, onSent }) {
  const dispatch = useDispatch();
  const store = useStore();
  const draftSavedAtMs = useSelector(selectDraftSavedAtMs);
  const hasDraft = draftSavedAtMs !== null;
  const { breakdownCases } = useAssistanceCases();
  const { formatPhoneNumber } = useFormatters();
  const [failure, setFailure] = useState(null);
  const knownPhone = profile.phone ?? breakdownCases[0]?.phone;
  const form = useForm({
    resolver: yupResolver(breakdownRequestSchema),
    defaultValues: selectBreakdownDraft(store.getState())?.values ?? {
      ...EMPTY_VALUES,
      phone: knownPhone ? formatPhoneNumber(knownPhone) : '',
    },
  });
  const location = useGpsPin(form, { hasDraft });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The store freezes what it receives, and the form goes on changing its own values.
        callback: ({ values }) => dispatch(draftEdited({ ...values, pin: values.pin && { ...values.pin } })),
      }),
    [dispatch, form],
  );

  async function sendValues(values) {
    const wasOnline = selectIsOnline(store.getState());
    try {
      onSent(await dispatch(sendBreakdownRequest(values)));
    } catch (error) {
      const isShownAtField = Object.keys(error.fields ?? {}).some(name => name in values);
      setFailure(isShownAtField ? null : { error, wasOnline });
      throw error;
    }
  }

  const { submitForm, isSubmitting } = useFormSubmit(form, sendValues, 'breakdown');
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  // A retry can fail validation, for example with a pin that has become too old. That needs the form.
  if (hasFieldErrors && failure) {
    setFailure(null);
  }

  return {
    form,
    hasDraft,
    draftSavedAtMs,
    location,
    submitForm,
    isSubmitting,
    failure,
    dismissFailure: () => setFailure(null),
  };
}
