import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';
import CoordinatesText from '../common/CoordinatesText';
import FactList, { Fact } from '../common/FactList';
import SectionCard from '../common/SectionCard';
import VehicleText from '../common/VehicleText';

export function IncidentCard({ breakdownCase }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { category, vehicle, address, locationDescription, lat, accuracyMeters, note } = breakdownCase;
  return (
    <SectionCard title={t('console.dispatch.incident')}>
      <FactList>
        <Fact label={t('console.fields.category')}>{t(`breakdown.categories.${category}`)}</Fact>
        <Fact label={t('console.fields.vehicle')}>
          <VehicleText vehicle={vehicle} />
        </Fact>
        <Fact label={t('console.fields.address')}>{address}</Fact>
        <Fact label={t('console.fields.locationDescription')}>{locationDescription}</Fact>
        <Fact label={t('console.fields.coordinates')}>
          {lat !== null && (
            <>
              <CoordinatesText position={breakdownCase} />
              <p className="secondary-text">
                {accuracyMeters === null
                  ? t('console.dispatch.manualPosition')
                  : t('breakdown.pin.accuracy', { distance: formatDistance(accuracyMeters) })}
              </p>
            </>
          )}
        </Fact>
        <Fact label={t('console.fields.note')}>{note}</Fact>
      </FactList>
    </SectionCard>
  );
}

export function PatrolCard({ breakdownCase: { dispatcherName, etaAt, patrolPosition } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <SectionCard title={t('console.dispatch.patrol')}>
      <FactList>
        <Fact label={t('console.fields.dispatcher')}>{dispatcherName}</Fact>
        <Fact label={t('console.fields.etaAt')}>{etaAt && formatDateTime(etaAt)}</Fact>
        <Fact label={t('console.fields.position')}>
          {patrolPosition && <CoordinatesText position={patrolPosition} />}
        </Fact>
      </FactList>
    </SectionCard>
  );
}

export function CorrectionsCard({ corrections }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const formatValue = (field, value) =>
    field === 'category' ? t(`breakdown.categories.${value}`) : value || '–';
  return (
    <SectionCard title={t('console.dispatch.corrections')}>
      <ol className="space-y-2">
        {corrections.toReversed().map(({ field, previousValue, value, createdAt }, index) => (
          <li key={corrections.length - index} className="border-l-2 border-assistance pl-3">
            <p className="font-medium">
              {t(`console.fields.${field}`)}: {formatValue(field, value)}
            </p>
            <p className="secondary-text">
              {formatDateTime(createdAt)} ·{' '}
              {t('console.dispatch.previousValue', { value: formatValue(field, previousValue) })}
            </p>
          </li>
        ))}
      </ol>
    </SectionCard>
  );
}
