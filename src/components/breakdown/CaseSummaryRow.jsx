import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useCaseTexts from '../../hooks/useCaseTexts';
import { CATEGORY_ICONS } from '../../utils/breakdownRequest';
import { isAwaitingPatrol } from '../../utils/breakdownStatus';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';

export default function CaseSummaryRow({ breakdownCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getProblemText, getLocationText, getReferenceText } = useCaseTexts();
  return (
    <ListRow
      icon={CATEGORY_ICONS[breakdownCase.category]}
      title={getProblemText(breakdownCase)}
      subtitle={`${getLocationText(breakdownCase)}\n${getReferenceText(breakdownCase)}`}
      action={
        isAwaitingPatrol(breakdownCase) && (
          <IconAction
            icon="pencil"
            color="onSurfaceVariant"
            label={t('breakdown.correction.title')}
            onPress={() => navigation.navigate('BreakdownCorrection', { caseId: breakdownCase.id })}
          />
        )
      }
    />
  );
}
