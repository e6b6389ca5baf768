import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useExternalApps from '../../hooks/useExternalApps';
import { EUROPEAN_EMERGENCY_NUMBER } from '../../i18n/emergencyNumbers';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import { CATEGORY_ICONS } from '../../utils/breakdownRequest';
import ActionButton from '../common/ActionButton';
import NoticeBanner from '../common/NoticeBanner';
import ChoiceTileField from '../form/ChoiceTileField';
import ClubCallButton from '../help/ClubCallButton';
import DetailLayout from '../layout/DetailLayout';
import DetailFieldGroup from './DetailFieldGroup';
import DraftNotice from './DraftNotice';
import PinCard from './PinCard';
import VehicleField from './VehicleField';

/** `request` is a result of `useBreakdownRequest`. */
export default function RequestForm({ request, onDiscardDraft }) {
  const { t } = useTranslation();
  const { callNumber } = useExternalApps();
  const isOnline = useSelector(selectIsOnline);
  const { form, hasDraft, draftSavedAtMs, location, submitForm, isSubmitting } = request;
  const { control } = form;
  const { errors, submitCount } = useFormState({ control });
  const scrollRef = useRef(null);
  const categoryOptions = Object.entries(CATEGORY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`breakdown.categories.${value}`),
  }));

  const scrollToFirstError = useEffectEvent(() => {
    if (errors.pin || errors.locationDescription || errors.category) {
      scrollRef.current.scrollTo({ y: 0 });
    } else if (errors.vehicleId || errors.phone) {
      scrollRef.current.scrollToEnd();
    }
  });
  useEffect(() => scrollToFirstError(), [submitCount]);

  const footer = (
    <>
      {(isSubmitting || !isOnline) && <ClubCallButton variant="tonal" />}
      <ActionButton
        variant="assistance"
        label={t(isSubmitting ? 'breakdown.form.sending' : 'breakdown.form.submit')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <DetailLayout title={t('breakdown.title')} scrollRef={scrollRef} footer={footer}>
      <NoticeBanner
        tone="primary"
        icon="ambulance"
        text={t('breakdown.form.injuryQuestion')}
        actionLabel={t('breakdown.form.callEmergency')}
        onAction={() => callNumber(EUROPEAN_EMERGENCY_NUMBER)}
      />
      {hasDraft && !isSubmitting && <DraftNotice savedAtMs={draftSavedAtMs} onDiscard={onDiscardDraft} />}
      <PinCard control={control} location={location} />
      <ChoiceTileField
        control={control}
        name="category"
        label={t('breakdown.form.category')}
        options={categoryOptions}
      />
      <DetailFieldGroup control={control}>
        <VehicleField form={form} />
      </DetailFieldGroup>
    </DetailLayout>
  );
}
