import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';
import { getPriceUnitKey } from '../../../../src/utils/fuelPrice';
import ActionButton from '../common/ActionButton';
import StatusTag from '../common/StatusTag';
import DeleteReportButton from './DeleteReportButton';
import ReporterText from './ReporterText';

const STATUS_TONES = { pending: 'warning', published: 'success', deleted: 'neutral' };
const COLUMNS = ['station', 'price', 'median', 'reporter', 'status', 'actions'];

function PriceReportRow({ report, isDisabled, onPublish, onDelete }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const { fuelType, priceEur, localMedianEur, deviationPercent, isOutlier, status, publishAt, staffActions } =
    report;
  const formatPrice = price => `${formatNumber(price, 3)}\u00A0${t(getPriceUnitKey(fuelType))}`;

  return (
    <tr>
      <th scope="row" className="font-medium">
        {report.stationName}
        <p className="secondary-text">{report.stationAddress}</p>
      </th>
      <td>
        <p className="font-bold whitespace-nowrap">{formatPrice(priceEur)}</p>
        <p className="secondary-text">{t(`common.fuelTypes.${fuelType}`)}</p>
      </td>
      <td>
        <p className="whitespace-nowrap">{localMedianEur === null ? '–' : formatPrice(localMedianEur)}</p>
        {deviationPercent !== null && (
          <StatusTag tone={isOutlier ? 'error' : 'neutral'}>
            {isOutlier && `${t('console.prices.outlier')} `}
            {`${deviationPercent > 0 ? '+' : ''}${formatNumber(deviationPercent, 1)}\u00A0%`}
          </StatusTag>
        )}
      </td>
      <td>
        <ReporterText name={report.reporterName} report={report} />
      </td>
      <td>
        <StatusTag tone={STATUS_TONES[status]}>{t(`console.prices.statuses.${status}`)}</StatusTag>
        {status === 'pending' && (
          <p className="secondary-text">
            {t('console.prices.publishAt', { time: formatDateTime(publishAt) })}
          </p>
        )}
        {staffActions.map(({ action, staffName, createdAt }, index) => (
          <p key={index} className="secondary-text">
            {t(`console.actions.${action}`)}: {staffName} · {formatDateTime(createdAt)}
          </p>
        ))}
      </td>
      <td>
        <div className="flex justify-end gap-2">
          {status === 'pending' && (
            <ActionButton icon={Check} isDisabled={isDisabled} onClick={() => onPublish(report)}>
              {t('console.queue.publish')}
            </ActionButton>
          )}
          <DeleteReportButton report={report} onClick={() => onDelete(report)} />
        </div>
      </td>
    </tr>
  );
}

export default function PriceReportTable({ reports, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <div className="overflow-x-auto">
      <table className="data-table">
        <thead>
          <tr>
            {COLUMNS.map(name => (
              <th key={name} scope="col" className="last:text-right">
                {t(`console.prices.columns.${name}`)}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {reports.map(report => (
            <PriceReportRow key={report.id} report={report} {...rowProps} />
          ))}
        </tbody>
      </table>
    </div>
  );
}
