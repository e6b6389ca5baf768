import { yupResolver } from '@hookform/resolvers/yup';
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActionButton from '../../components/common/ActionButton';
import NoticeBanner from '../../components/common/NoticeBanner';
import SignInPrompt from '../../components/common/SignInPrompt';
import ChoiceTileField from '../../components/form/ChoiceTileField';
import DiscardGuard from '../../components/form/DiscardGuard';
import DetailLayout from '../../components/layout/DetailLayout';
import ReportConfirmation from '../../components/traffic/ReportConfirmation';
import ReportPhotoField from '../../components/traffic/ReportPhotoField';
import ReportPositionField from '../../components/traffic/ReportPositionField';
import ReportTextField from '../../components/traffic/ReportTextField';
import useFormSubmit from '../../hooks/useFormSubmit';
import { trafficReportApi } from '../../services/trafficReportApi';
import { selectIsSignedIn } from '../../store/slices/sessionSlice';
import { TRAFFIC_REPORT_ICONS, trafficReportSchema } from '../../utils/trafficReport';

const EMPTY_REPORT = { type: null, position: null, text: '', photo: null };

export default function TrafficReportFormScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const form = useForm({
    resolver: yupResolver(trafficReportSchema),
    defaultValues: EMPTY_REPORT,
    mode: 'onChange',
  });
  // One key for every attempt, so that a retry after a lost response makes no second report.
  const [idempotencyKey] = useState(nanoid);
  const [sentReport, setSentReport] = useState(null);
  const [createReport] = trafficReportApi.useCreateTrafficReportMutation();
  const { submitForm, isSubmitting, errorText } = useFormSubmit(
    form,
    async values => setSentReport(await createReport({ ...values, idempotencyKey }).unwrap()),
    'traffic',
  );
  const scrollRef = useRef(null);

  // The type and the position take no keyboard focus, which would scroll their errors into view.
  async function handleSubmit() {
    await submitForm();
    if (!form.getValues('type') || !form.getValues('position')) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  if (sentReport) {
    return <ReportConfirmation report={sentReport} />;
  }
  if (!isSignedIn) {
    return (
      <DetailLayout title={t('traffic.form.title')}>
        <SignInPrompt text={t('traffic.form.signIn')} />
      </DetailLayout>
    );
  }

  const typeOptions = Object.entries(TRAFFIC_REPORT_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`traffic.reportTypes.${value}`),
  }));
  const footer = (
    <>
      {errorText && <NoticeBanner tone="error" text={`${t('traffic.form.notSent')} ${errorText}`} />}
      <ActionButton
        icon="send"
        label={t(errorText ? 'common.retry' : 'traffic.form.submit')}
        isBusy={isSubmitting}
        onPress={handleSubmit}
      />
    </>
  );
  return (
    <DetailLayout title={t('traffic.form.title')} footer={footer} scrollRef={scrollRef}>
      <NoticeBanner tone="primary" text={t('traffic.form.safety')} />
      <ChoiceTileField
        control={form.control}
        name="type"
        label={t('traffic.form.type')}
        options={typeOptions}
        columnCount={2}
      />
      <ReportPositionField form={form} />
      <ReportTextField control={form.control} />
      <ReportPhotoField control={form.control} />
      <DiscardGuard control={form.control} />
    </DetailLayout>
  );
}
