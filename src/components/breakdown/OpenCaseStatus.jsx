import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import useCaseTexts from '../../hooks/useCaseTexts';
import useExternalApps from '../../hooks/useExternalApps';
import useNow from '../../hooks/useNow';
import usePlatform from '../../hooks/usePlatform';
import { findDelayType, getCasePosition, isAwaitingPatrol } from '../../utils/breakdownStatus';
import { joinDetails } from '../../utils/text';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import NoticeBanner from '../common/NoticeBanner';
import OfflineBanner from '../common/OfflineBanner';
import ClubCallButton from '../help/ClubCallButton';
import CancelCaseButton from './CancelCaseButton';
import CaseHeadline from './CaseHeadline';
import CaseProgress from './CaseProgress';
import CaseSummaryRow from './CaseSummaryRow';
import LiveUpdateNote from './LiveUpdateNote';
import UnsentCorrectionNotice from './UnsentCorrectionNotice';

const CLOCK_INTERVAL_MS = 5000;

/** `query` is a result of `useAssistanceCase` that holds an open breakdown case. */
export default function OpenCaseStatus({ query }) {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const { sharePosition } = useExternalApps();
  const { getArrivalText, getLocationText } = useCaseTexts();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const breakdownCase = query.data;
  const delayType = findDelayType(breakdownCase, nowMs);
  const isAwaited = isAwaitingPatrol(breakdownCase);

  function shareCase() {
    const position = getCasePosition(breakdownCase);
    const details = joinDetails(getLocationText(breakdownCase), getArrivalText(breakdownCase));
    const text = `${t('breakdown.status.shareText')}\n${details}`;
    return position ? sharePosition(position, text) : share.shareText(text);
  }

  return (
    <>
      <OfflineBanner query={query} />
      <CaseHeadline breakdownCase={breakdownCase} nowMs={nowMs} />
      {delayType && (
        <NoticeBanner tone="error" icon="clock-alert-outline" text={t(`breakdown.delays.${delayType}`)} />
      )}
      {delayType && <ClubCallButton />}
      {isAwaited && <UnsentCorrectionNotice breakdownCase={breakdownCase} />}
      <CaseProgress breakdownCase={breakdownCase} />
      <View>
        <Divider bold />
        <CaseSummaryRow breakdownCase={breakdownCase} />
        {isAwaited && <NoticeBanner text={t('breakdown.status.safetyAdvice')} />}
      </View>
      <ButtonRow>
        {!delayType && <ClubCallButton variant="tonal" label={t('common.call')} />}
        <ActionButton variant="tonal" icon="share-variant" label={t('common.share')} onPress={shareCase} />
      </ButtonRow>
      <View>
        <LiveUpdateNote assistanceCase={breakdownCase} />
        {isAwaited && <CancelCaseButton caseId={breakdownCase.id} />}
      </View>
    </>
  );
}
