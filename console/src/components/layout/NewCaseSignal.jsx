import { BellRing, VolumeX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import AlertBanner from '../common/AlertBanner';
import useAlarmSound from '../../hooks/useAlarmSound';

/** Sound, banner and tab title, on every page, for as long as a case waits for staff. */
export default function NewCaseSignal({ newBreakdownCases, newAbroadCases }) {
  const { t } = useTranslation();
  const newCaseCount = newBreakdownCases.length + newAbroadCases.length;
  const isSoundBlocked = useAlarmSound(newCaseCount > 0);
  const titlePrefix = newCaseCount > 0 ? `(${newCaseCount}) ` : '';

  return (
    <>
      <title>{`${titlePrefix}Wegwart ${t('console.name')}`}</title>
      <AlertBanner isBar tone="warning" icon={VolumeX}>
        {isSoundBlocked && t('console.signal.soundBlocked')}
      </AlertBanner>
      {newCaseCount > 0 && (
        <AlertBanner isBar tone="assistance" icon={BellRing}>
          <span className="flex flex-wrap gap-x-6 font-bold underline underline-offset-2">
            {newBreakdownCases.length > 0 && (
              <Link to={`/dispatch/${newBreakdownCases[0].id}`}>
                {t('console.signal.breakdown', { count: newBreakdownCases.length })}
              </Link>
            )}
            {newAbroadCases.length > 0 && (
              <Link to={`/abroad/${newAbroadCases[0].id}`}>
                {t('console.signal.abroad', { count: newAbroadCases.length })}
              </Link>
            )}
          </span>
        </AlertBanner>
      )}
    </>
  );
}
