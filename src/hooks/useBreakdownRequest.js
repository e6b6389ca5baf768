import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { sendBreakdownRequest } from '../services/breakdownDraft';
import { draftEdited, selectBreakdownDraft } from '../store/slices/breakdownSlice';
import { breakdownRequestSchema } from '../utils/breakdownRequest';
import useAssistanceCases from './useAssistanceCases';
import useFormatters from './useFormatters';
import useFormSubmit from './useFormSubmit';
import useGpsPin from './useGpsPin';

const EMPTY_VALUES = { pin: null, locationDescription: '', category: '', vehicleId: '', note: '' };

/** The request form and its draft. `failure` is the ApiError of the last attempt, until `dismissFailure()`. */
export default function useBreakdownRequest({ profile, onSent }) {
  const dispatch = useDispatch();
  const draft = useSelector(selectBreakdownDraft);
  const { breakdownCases } = useAssistanceCases();
  const { formatPhoneNumber } = useFormatters();
  const [failure, setFailure] = useState(null);
  const knownPhone = profile.phone ?? breakdownCases[0]?.phone;
  const form = useForm({
    resolver: yupResolver(breakdownRequestSchema),
    defaultValues: draft?.values ?? {
      ...EMPTY_VALUES,
      phone: knownPhone ? formatPhoneNumber(knownPhone) : '',
    },
  });
  const location = useGpsPin(form, { hasDraft: draft !== null });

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
    try {
      onSent(await dispatch(sendBreakdownRequest(values)));
    } catch (error) {
      const isShownAtField = Object.keys(error.fields ?? {}).some(name => name in values);
      setFailure(isShownAtField ? null : error);
      throw error;
    }
  }

  const { submitForm, isSubmitting } = useFormSubmit(form, sendValues, 'breakdown');
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  // A retry can fail validation, for example with a pin that has become too old. That needs the form.
  if (hasFieldErrors && failure) {
    setFailure(null);
  }

  return { form, draft, location, submitForm, isSubmitting, failure, dismissFailure: () => setFailure(null) };
}
