import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';
import { getViennaDate } from '../../../../src/utils/calendarDate';
import { isCovered } from '../../../../src/utils/membership';

export default function FamilyMemberText({ familyMember }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { firstName, birthDate, coveredUntil } = familyMember;
  const coverText = isCovered(familyMember, getViennaDate())
    ? t('account.family.coveredUntil', { date: formatDate(coveredUntil) })
    : t('console.members.notCovered');
  return (
    <div className="min-w-0 flex-1">
      <p className="font-medium">{firstName}</p>
      <p className="secondary-text">
        {t('account.family.born', { date: formatDate(birthDate) })} · {coverText}
      </p>
    </div>
  );
}
