import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../../src/utils/text';
import CaseRowHeading from '../cases/CaseRowHeading';
import CaseStateTag from '../cases/CaseStateTag';
import ListLink from '../common/ListLink';
import StatusTag from '../common/StatusTag';
import { serializeCoordinates } from '../../utils/coordinates';
import EtaTag from './EtaTag';

export default function BreakdownRow({ assistanceCase }) {
  const { t } = useTranslation();
  const { id, reference, category, vehicle, address, locationDescription, corrections } = assistanceCase;
  return (
    <ListLink to={`/dispatch/${id}`}>
      <CaseRowHeading assistanceCase={assistanceCase} />
      <p className="truncate">
        {t(`breakdown.categories.${category}`)} ·{' '}
        {locationDescription || address || serializeCoordinates(assistanceCase)}
      </p>
      <p className="secondary-text truncate">
        {joinDetails(reference, vehicle.plate, assistanceCase.dispatcherName)}
      </p>
      <div className="flex flex-wrap gap-1.5">
        <CaseStateTag state={assistanceCase.state} />
        <EtaTag breakdownCase={assistanceCase} />
        {corrections.length > 0 && <StatusTag tone="warning">{t('console.dispatch.corrected')}</StatusTag>}
      </div>
    </ListLink>
  );
}
