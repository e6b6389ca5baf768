import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';
import { caseApi } from '../services/caseApi';
import { callbackNumberEntered, selectAbroadDraft } from '../store/slices/abroadSlice';
import { phoneNumberSchema } from '../utils/phoneNumber';
import useRecentPosition from './useRecentPosition';
import useFormatters from './useFormatters';
import useFormSubmit from './useFormSubmit';

const callbackSchema = object({ phone: phoneNumberSchema.required('common.errors.required') });

/** The stored answers and the form that sends them. Every attempt carries the draft's idempotency key. */
export default function useAbroadRequest(profile) {
  const dispatch = useDispatch();
  const draft = useSelector(selectAbroadDraft);
  const { formatPhoneNumber } = useFormatters();
  const position = useRecentPosition();
  const [requestHelp] = caseApi.useRequestHelpAbroadMutation();
  const form = useForm({
    resolver: yupResolver(callbackSchema),
    defaultValues: { phone: draft?.phone ?? formatPhoneNumber(profile.phone ?? '') },
  });

  function sendRequest({ phone }) {
    dispatch(callbackNumberEntered(phone));
    const data = { ...draft.answers, phone, lat: position?.lat, lng: position?.lng };
    return requestHelp({ idempotencyKey: draft.idempotencyKey, data }).unwrap();
  }

  const submission = useFormSubmit(form, sendRequest, 'abroad');
  return { ...submission, form, position, answers: draft?.answers ?? {} };
}
