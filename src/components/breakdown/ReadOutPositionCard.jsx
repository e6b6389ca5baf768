import { useTranslation } from 'react-i18next';
import useExternalApps from '../../hooks/useExternalApps';
import useFormatters from '../../hooks/useFormatters';
import { formatMemberNumber } from '../../utils/membership';
import { joinDetails } from '../../utils/text';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** What a caller tells the breakdown line. Each prop may be empty. */
export default function ReadOutPositionCard({ position, description, memberNumber }) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const { sharePosition } = useExternalApps();
  if (!position && !description && !memberNumber) {
    return null;
  }
  return (
    <RowGroup>
      {Boolean(position || description) && (
        <ListRow
          icon="crosshairs-gps"
          title={joinDetails(position && formatCoordinates(position), description)}
          subtitle={t('breakdown.failure.position')}
          action={
            position && (
              <IconAction
                icon="share-variant"
                color="onSurfaceVariant"
                label={t('common.share')}
                onPress={() => sharePosition(position)}
              />
            )
          }
        />
      )}
      {memberNumber && (
        <ListRow
          icon="card-account-details-outline"
          title={formatMemberNumber(memberNumber)}
          subtitle={t('breakdown.failure.memberNumber')}
        />
      )}
    </RowGroup>
  );
}
