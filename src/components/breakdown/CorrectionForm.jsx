import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useFormatters from '../../hooks/useFormatters';
import useFormSubmit from '../../hooks/useFormSubmit';
import useGpsPin from '../../hooks/useGpsPin';
import { useReturnResult } from '../../hooks/useScreenResult';
import useSnackbar from '../../hooks/useSnackbar';
import { caseApi } from '../../services/caseApi';
import { draftDiscarded } from '../../store/slices/breakdownSlice';
import { breakdownDetailsSchema, createConfirmedPin, createRequestBody } from '../../utils/breakdownRequest';
import ActionButton from '../common/ActionButton';
import NoticeBanner from '../common/NoticeBanner';
import DiscardGuard from '../form/DiscardGuard';
import DetailLayout from '../layout/DetailLayout';
import DetailFieldGroup from './DetailFieldGroup';
import PinCard from './PinCard';

export default function CorrectionForm({ breakdownCase }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const returnToStatus = useReturnResult();
  const showSnackbar = useSnackbar();
  const { formatPhoneNumber } = useFormatters();
  const [correctCase] = caseApi.useCorrectBreakdownCaseMutation();
  const form = useForm({
    resolver: yupResolver(breakdownDetailsSchema),
    defaultValues: {
      pin: breakdownCase.lat === null ? null : createConfirmedPin(breakdownCase, Date.now()),
      locationDescription: breakdownCase.locationDescription ?? '',
      phone: formatPhoneNumber(breakdownCase.phone),
      note: breakdownCase.note,
    },
  });
  const location = useGpsPin(form, { hasDraft: false });

  async function sendValues(values) {
    // A field that is left out stays as it is, so a removed pin is sent as null.
    const data = { lat: null, lng: null, ...createRequestBody(values) };
    await correctCase({ caseId: breakdownCase.id, data }).unwrap();
    dispatch(draftDiscarded());
    showSnackbar(t('breakdown.correction.sent'));
    returnToStatus();
  }
  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, sendValues, 'breakdown');

  const footer = (
    <>
      {errorText && <NoticeBanner tone="error" text={errorText} />}
      <ActionButton label={t('breakdown.correction.submit')} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <DetailLayout title={t('breakdown.correction.title')} footer={footer}>
      <PinCard control={form.control} location={location} />
      <DetailFieldGroup control={form.control} />
      <DiscardGuard control={form.control} />
    </DetailLayout>
  );
}
