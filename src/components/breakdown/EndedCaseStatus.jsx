import { useTranslation } from 'react-i18next';
import useCaseTexts from '../../hooks/useCaseTexts';
import useFormatters from '../../hooks/useFormatters';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import StateMessage from '../common/StateMessage';
import ThemedText from '../common/ThemedText';
import ClubCallButton from '../help/ClubCallButton';
import CaseSummaryRow from './CaseSummaryRow';

export default function EndedCaseStatus({ breakdownCase }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getStateText } = useCaseTexts();
  const { cancellation, timeline } = breakdownCase;
  return (
    <>
      <StateMessage
        icon={cancellation ? 'close' : 'check'}
        tone={cancellation ? 'neutral' : 'success'}
        title={getStateText('breakdown', breakdownCase)}
        text={t(`breakdown.outcomeTexts.${cancellation?.cancelledBy ?? 'closed'}`, {
          reason: cancellation?.reason,
        })}
        isPlain
      />
      {cancellation?.cancelledBy === 'staff' && <ClubCallButton />}
      <RowGroup>
        <CaseSummaryRow breakdownCase={breakdownCase} />
      </RowGroup>
      <RowGroup>
        {timeline.map(({ state, reachedAt }) => (
          <ListRow
            key={state}
            title={t(`breakdown.steps.${state}`)}
            trailing={<ThemedText color="onSurfaceVariant">{formatDateTime(reachedAt)}</ThemedText>}
          />
        ))}
      </RowGroup>
    </>
  );
}
