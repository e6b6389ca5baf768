import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import useFormatters from '../../../../src/hooks/useFormatters';
import { isOpenCase } from '../../../../src/utils/assistanceCase';
import CaseMemberCard from '../cases/CaseMemberCard';
import CoordinatesText from '../common/CoordinatesText';
import FactList, { Fact } from '../common/FactList';
import QueryContent from '../common/QueryContent';
import SectionCard from '../common/SectionCard';
import StaffActionList from '../common/StaffActionList';
import VehicleText from '../common/VehicleText';
import DetailPane from '../layout/DetailPane';
import { abroadInboxApi } from '../../services/abroadInboxApi';
import { CASE_POLLING } from '../../utils/polling';
import AbroadActions from './AbroadActions';
import AbroadTags from './AbroadTags';
import CountryName from './CountryName';
import MessageThread from './MessageThread';
import ReplyForm from './ReplyForm';

function AnswersCard({ abroadCase }) {
  const { t } = useTranslation();
  const { country, situation, hasInjuries, isDrivable, lat, vehicles } = abroadCase;
  return (
    <SectionCard title={t('console.abroad.answers')}>
      <FactList>
        <Fact label={t('console.fields.country')}>
          <CountryName countryCode={country} />
        </Fact>
        <Fact label={t('console.fields.category')}>{t(`abroad.situations.${situation}`)}</Fact>
        <Fact label={t('console.abroad.injuries')}>{t(hasInjuries ? 'common.yes' : 'common.no')}</Fact>
        <Fact label={t('console.fields.isDrivable')}>{t(isDrivable ? 'common.yes' : 'common.no')}</Fact>
        <Fact label={t('console.fields.coordinates')}>
          {lat !== null && <CoordinatesText position={abroadCase} />}
        </Fact>
        <Fact label={t('console.members.vehicles')}>
          {vehicles.length > 0 && vehicles.map(vehicle => <VehicleText key={vehicle.id} vehicle={vehicle} />)}
        </Fact>
      </FactList>
    </SectionCard>
  );
}

export default function AbroadDetail() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = abroadInboxApi.useGetAbroadCaseQuery(useParams().caseId, CASE_POLLING);
  return (
    <QueryContent query={query}>
      {abroadCase => (
        <DetailPane
          title={abroadCase.member.displayName}
          subtitle={t('console.cases.subtitle', {
            reference: abroadCase.reference,
            time: formatDateTime(abroadCase.createdAt),
          })}
          tags={<AbroadTags abroadCase={abroadCase} />}
          actions={<AbroadActions abroadCase={abroadCase} />}
          sideColumn={
            <>
              <AnswersCard abroadCase={abroadCase} />
              <CaseMemberCard assistanceCase={abroadCase} />
              <SectionCard title={t('console.history')}>
                <StaffActionList staffActions={abroadCase.staffActions} />
              </SectionCard>
            </>
          }
        >
          <SectionCard title={t('console.abroad.thread')}>
            <MessageThread messages={abroadCase.messages} memberName={abroadCase.member.displayName} />
            {isOpenCase(abroadCase) && <ReplyForm caseId={abroadCase.id} />}
          </SectionCard>
        </DetailPane>
      )}
    </QueryContent>
  );
}
