import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isUnreachable } from '../../api/apiError';
import useAssistanceCases from '../../hooks/useAssistanceCases';
import useCaseTexts from '../../hooks/useCaseTexts';
import useCountryName from '../../hooks/useCountryName';
import useFormatters from '../../hooks/useFormatters';
import { caseApi } from '../../services/caseApi';
import { compareNewestFirst, isOpenCase } from '../../utils/assistanceCase';
import { CATEGORY_ICONS } from '../../utils/breakdownRequest';
import { joinDetails } from '../../utils/text';
import ListRow from '../common/ListRow';
import QueryView from '../common/QueryView';
import RowGroup from '../common/RowGroup';
import StateMessage from '../common/StateMessage';
import StatusTag from '../common/StatusTag';

const OUTCOME_TONES = { closed: 'success', cancelled: 'neutral', open: 'warning' };

function CaseRow({ assistanceCase, screenName, detail, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const outcome = isOpenCase(assistanceCase) ? 'open' : assistanceCase.state;
  return (
    <ListRow
      subtitle={joinDetails(formatDate(assistanceCase.createdAt), detail)}
      trailing={
        <StatusTag tone={OUTCOME_TONES[outcome]} label={t(`breakdown.history.outcomes.${outcome}`)} />
      }
      onPress={() => navigation.navigate(screenName, { caseId: assistanceCase.id })}
      {...rowProps}
    />
  );
}

/** Both kinds of case as one `useCachedQuery`-shaped result, newest first. */
function useCaseHistory() {
  const { breakdownCases, abroadCases } = useAssistanceCases();
  const queries = [caseApi.useListCasesQuery('breakdown'), caseApi.useListCasesQuery('abroad')];
  const cases = [...breakdownCases, ...abroadCases].sort(compareNewestFirst);
  const error = queries.find(query => query.isError)?.error;
  return {
    data: cases.length > 0 || queries.every(query => query.isSuccess) ? cases : undefined,
    error,
    loadedAtMs: cases[0]?.receivedAtMs,
    isOffline: isUnreachable(error),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}

export default function CaseHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getProblemText, getLocationText } = useCaseTexts();
  const getCountryName = useCountryName();
  const query = useCaseHistory();

  const getRowProps = item =>
    item.category
      ? {
          screenName: 'BreakdownStatus',
          icon: CATEGORY_ICONS[item.category],
          title: getProblemText(item),
          detail: getLocationText(item),
        }
      : {
          screenName: 'AbroadCase',
          icon: 'earth',
          title: t('breakdown.abroadTitle'),
          detail: getCountryName(item.country),
        };

  if (query.data?.length === 0) {
    return (
      <StateMessage
        icon="history"
        title={t('breakdown.history.emptyTitle')}
        text={t('breakdown.history.emptyText')}
        actionLabel={t('breakdown.form.submit')}
        onAction={() => navigation.navigate('BreakdownRequest')}
      />
    );
  }
  return (
    <QueryView query={query}>
      {cases => (
        <RowGroup>
          {cases.map(item => (
            <CaseRow key={item.id} assistanceCase={item} {...getRowProps(item)} />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}
