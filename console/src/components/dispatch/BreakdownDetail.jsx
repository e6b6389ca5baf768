import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import useFormatters from '../../../../src/hooks/useFormatters';
import CaseMemberCard from '../cases/CaseMemberCard';
import CaseStateTag from '../cases/CaseStateTag';
import AlertBanner from '../common/AlertBanner';
import QueryContent from '../common/QueryContent';
import SectionCard from '../common/SectionCard';
import StaffActionList from '../common/StaffActionList';
import DetailPane from '../layout/DetailPane';
import useAction from '../../hooks/useAction';
import { dispatchApi } from '../../services/dispatchApi';
import { CASE_POLLING } from '../../utils/polling';
import { CorrectionsCard, IncidentCard, PatrolCard } from './BreakdownCards';
import BreakdownProgress from './BreakdownProgress';
import DispatchActions from './DispatchActions';
import EtaTag from './EtaTag';

export default function BreakdownDetail() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = dispatchApi.useGetBreakdownCaseQuery(useParams().caseId, CASE_POLLING);
  const action = useAction();

  return (
    <QueryContent query={query}>
      {breakdownCase => {
        const { member, reference, createdAt, cancellation, corrections, staffActions } = breakdownCase;
        return (
          <DetailPane
            title={member.displayName}
            subtitle={t('console.cases.subtitle', { reference, time: formatDateTime(createdAt) })}
            tags={
              <>
                <CaseStateTag state={breakdownCase.state} />
                <EtaTag breakdownCase={breakdownCase} />
              </>
            }
            actions={<DispatchActions breakdownCase={breakdownCase} action={action} />}
            banners={
              <>
                <AlertBanner>{action.errorText}</AlertBanner>
                <AlertBanner tone="warning">
                  {cancellation &&
                    t(`console.dispatch.cancelledBy.${cancellation.cancelledBy}`, {
                      reason: cancellation.reason,
                    })}
                </AlertBanner>
                <BreakdownProgress timeline={breakdownCase.timeline} />
              </>
            }
            sideColumn={
              <>
                <PatrolCard breakdownCase={breakdownCase} />
                <SectionCard title={t('console.history')}>
                  <StaffActionList staffActions={staffActions} />
                </SectionCard>
              </>
            }
          >
            <IncidentCard breakdownCase={breakdownCase} />
            {corrections.length > 0 && <CorrectionsCard corrections={corrections} />}
            <CaseMemberCard assistanceCase={breakdownCase} />
          </DetailPane>
        );
      }}
    </QueryContent>
  );
}
