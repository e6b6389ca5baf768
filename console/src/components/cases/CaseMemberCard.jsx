import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import FactList, { Fact } from '../common/FactList';
import PhoneLink from '../common/PhoneLink';
import SectionCard from '../common/SectionCard';
import FamilyMemberText from '../members/FamilyMemberText';

export default function CaseMemberCard({ assistanceCase: { member, phone } }) {
  const { t } = useTranslation();
  const { memberNumber, familyMembers } = member;
  return (
    <SectionCard title={t('console.cases.member')}>
      <FactList>
        <Fact label={t('console.fields.phone')}>
          <PhoneLink number={phone} />
        </Fact>
        <Fact label={t('console.fields.memberNumber')}>
          {memberNumber && (
            <Link to={`/members/${memberNumber}`} className="text-link">
              {memberNumber}
            </Link>
          )}
        </Fact>
        <Fact label={t('console.members.family')}>
          {familyMembers.length > 0 &&
            familyMembers.map((familyMember, index) => (
              <FamilyMemberText key={index} familyMember={familyMember} />
            ))}
        </Fact>
      </FactList>
    </SectionCard>
  );
}
