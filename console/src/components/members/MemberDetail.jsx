import { Pencil, PhoneIncoming } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import useFormatters from '../../../../src/hooks/useFormatters';
import ActionButton from '../common/ActionButton';
import FactList, { Fact } from '../common/FactList';
import PhoneLink from '../common/PhoneLink';
import QueryContent from '../common/QueryContent';
import SectionCard from '../common/SectionCard';
import StaffActionList from '../common/StaffActionList';
import VehicleText from '../common/VehicleText';
import DetailPane from '../layout/DetailPane';
import { membersApi } from '../../services/membersApi';
import FamilyCard from './FamilyCard';
import MembershipDialog from './MembershipDialog';
import MembershipTag from './MembershipTag';
import ProductsCard from './ProductsCard';
import ReporterRightsCard from './ReporterRightsCard';

function MembershipCard({ member }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { memberNumber, email, phone, vehicles, membership } = member;
  return (
    <SectionCard
      title={t('console.members.membership')}
      action={
        <ActionButton icon={Pencil} onClick={() => setIsEditing(true)}>
          {t('common.edit')}
        </ActionButton>
      }
    >
      <FactList>
        <Fact label={t('console.fields.memberNumber')}>{memberNumber}</Fact>
        <Fact label={t('console.fields.validUntil')}>
          {membership.validUntil && formatDate(membership.validUntil)}
        </Fact>
        <Fact label={t('console.fields.hasTravelCover')}>
          {t(membership.hasTravelCover ? 'common.yes' : 'common.no')}
        </Fact>
        <Fact label={t('console.fields.email')}>{email}</Fact>
        <Fact label={t('console.fields.memberPhone')}>{phone && <PhoneLink number={phone} />}</Fact>
        <Fact label={t('console.members.vehicles')}>
          {vehicles.length > 0 && vehicles.map(vehicle => <VehicleText key={vehicle.id} vehicle={vehicle} />)}
        </Fact>
      </FactList>
      {isEditing && <MembershipDialog member={member} onClose={() => setIsEditing(false)} />}
    </SectionCard>
  );
}

export default function MemberDetail() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const query = membersApi.useGetMemberQuery(useParams().memberId);
  return (
    <QueryContent query={query}>
      {member => (
        <DetailPane
          title={member.displayName}
          tags={<MembershipTag membership={member.membership} />}
          subtitle={t(member.userId ? 'console.members.hasAccount' : 'console.members.hasNoAccount')}
          actions={
            member.membership.status === 'active' && (
              <ActionButton icon={PhoneIncoming} onClick={() => navigate(`/dispatch/new/${member.id}`)}>
                {t('console.dispatch.phoneCase')}
              </ActionButton>
            )
          }
          sideColumn={
            <>
              {member.userId && <ReporterRightsCard member={member} />}
              <SectionCard title={t('console.history')}>
                <StaffActionList staffActions={member.staffActions} />
              </SectionCard>
            </>
          }
        >
          <MembershipCard member={member} />
          {member.memberNumber && <ProductsCard member={member} />}
          <FamilyCard member={member} />
        </DetailPane>
      )}
    </QueryContent>
  );
}
