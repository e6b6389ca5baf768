import { useTranslation } from 'react-i18next';
import useFormatters from '../../../../src/hooks/useFormatters';

const ACTIONS_WITH_JSON_DETAIL = ['configChanged', 'membershipChanged', 'familyCoverChanged'];
const DATE_FIELDS = ['validUntil', 'coveredUntil'];

function ActionDetail({ action, detail }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();

  function formatValue(name, value) {
    if (typeof value === 'boolean') {
      return t(value ? 'common.yes' : 'common.no');
    }
    if (value && DATE_FIELDS.includes(name)) {
      return formatDate(value);
    }
    return name === 'status' ? t(`console.members.statuses.${value}`) : (value ?? '–');
  }

  if (ACTIONS_WITH_JSON_DETAIL.includes(action)) {
    return Object.entries(JSON.parse(detail))
      .map(([name, value]) => `${t(`console.fields.${name}`)}: ${formatValue(name, value)}`)
      .join('\n');
  }
  return action === 'etaChanged' ? formatDateTime(detail) : detail;
}

/** Who did what and when, newest first. */
export default function StaffActionList({ staffActions }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (staffActions.length === 0) {
    return <p className="text-on-surface-variant">{t('console.noActions')}</p>;
  }
  return (
    <ol className="space-y-2">
      {staffActions.toReversed().map(({ action, detail, staffName, createdAt }, index) => (
        <li key={staffActions.length - index} className="border-l-2 border-outline-variant pl-3">
          <p className="font-medium">{t(`console.actions.${action}`)}</p>
          {detail && (
            <p className="whitespace-pre-line">
              <ActionDetail action={action} detail={detail} />
            </p>
          )}
          <p className="secondary-text">
            {staffName} · {formatDateTime(createdAt)}
          </p>
        </li>
      ))}
    </ol>
  );
}
