import { ImageOff, RotateCw } from 'lucide-react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { trafficReportApi } from '../../../../src/services/trafficReportApi';
import ActionButton from '../common/ActionButton';

const FRAME_CLASSES =
  'secondary-text flex h-24 w-32 shrink-0 flex-col items-center justify-center gap-1 overflow-hidden rounded-lg bg-background';

export default function ReportPhoto({ photoUri }) {
  const { t } = useTranslation();
  const dialogRef = useRef(null);
  const {
    currentData: dataUri,
    error,
    refetch,
  } = trafficReportApi.useGetTrafficReportPhotoQuery(photoUri, {
    skip: !photoUri,
    refetchOnFocus: false,
  });

  if (!photoUri) {
    return (
      <div className={FRAME_CLASSES}>
        <ImageOff size={18} />
        {t('console.traffic.noPhoto')}
      </div>
    );
  }
  if (!dataUri && error) {
    return (
      <button type="button" className={FRAME_CLASSES} onClick={refetch}>
        <RotateCw size={18} />
        {t('console.traffic.reloadPhoto')}
      </button>
    );
  }
  if (!dataUri) {
    return (
      <div
        role="progressbar"
        aria-label={t('common.loading')}
        className={`${FRAME_CLASSES} motion-safe:animate-pulse`}
      />
    );
  }
  return (
    <>
      <button type="button" className={FRAME_CLASSES} onClick={() => dialogRef.current.showModal()}>
        <img src={dataUri} alt={t('console.traffic.enlargePhoto')} className="size-full object-cover" />
      </button>
      <dialog
        ref={dialogRef}
        aria-label={t('console.traffic.photo')}
        className="card m-auto space-y-3 p-3 text-right backdrop:bg-backdrop"
      >
        <img src={dataUri} alt={t('console.traffic.photo')} className="max-h-[80dvh] rounded-lg" />
        <ActionButton onClick={() => dialogRef.current.close()}>{t('common.close')}</ActionButton>
      </dialog>
    </>
  );
}
