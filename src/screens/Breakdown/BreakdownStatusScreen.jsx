import { useTranslation } from 'react-i18next';
import CaseMapLayout from '../../components/breakdown/CaseMapLayout';
import EndedCaseStatus from '../../components/breakdown/EndedCaseStatus';
import OpenCaseStatus from '../../components/breakdown/OpenCaseStatus';
import ActionButton from '../../components/common/ActionButton';
import QueryView from '../../components/common/QueryView';
import ClubCallButton from '../../components/help/ClubCallButton';
import EmergencyNumberList from '../../components/help/EmergencyNumberList';
import DetailLayout from '../../components/layout/DetailLayout';
import useAssistanceCase from '../../hooks/useAssistanceCase';
import usePlatform from '../../hooks/usePlatform';
import { isOpenCase } from '../../utils/assistanceCase';
import { getCasePosition } from '../../utils/breakdownStatus';

/** Params: `caseId`. */
export default function BreakdownStatusScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { map } = usePlatform();
  const query = useAssistanceCase('breakdown', route.params.caseId);
  const breakdownCase = query.data;

  if (!breakdownCase) {
    return (
      <DetailLayout title={t('breakdown.title')}>
        <QueryView query={query} />
        <ClubCallButton />
        <EmergencyNumberList />
      </DetailLayout>
    );
  }

  if (!isOpenCase(breakdownCase)) {
    const footer = (
      <ActionButton
        variant="tonal"
        label={t('breakdown.status.requestAgain')}
        onPress={() => navigation.replace('BreakdownRequest')}
      />
    );
    return (
      <DetailLayout title={t('breakdown.title')} footer={footer}>
        <QueryView query={query}>{endedCase => <EndedCaseStatus breakdownCase={endedCase} />}</QueryView>
      </DetailLayout>
    );
  }

  const position = getCasePosition(breakdownCase);
  if (!map.isAvailable || !position) {
    return (
      <DetailLayout title={t('breakdown.title')}>
        <OpenCaseStatus query={query} />
      </DetailLayout>
    );
  }
  return (
    <CaseMapLayout
      key={`${position.lat},${position.lng}`}
      position={position}
      patrolPosition={breakdownCase.patrolPosition}
    >
      <OpenCaseStatus query={query} />
    </CaseMapLayout>
  );
}
