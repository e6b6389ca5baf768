import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MODE_ICONS, findFastestOption, getEmptyPlanReason, listNotableGaps } from '../../utils/routePlan';
import NoticeBanner from '../common/NoticeBanner';
import QueryView from '../common/QueryView';
import StateMessage from '../common/StateMessage';
import RouteOptionCard from './RouteOptionCard';

const ICONS_BY_REASON = {
  no_route: 'sign-direction-remove',
  no_data: 'database-off-outline',
  outside_area: 'map-marker-off-outline',
  too_far: 'map-marker-distance',
  too_close: 'walk',
};

function EmptyPlan({ plan }) {
  const { t } = useTranslation();
  const reason = getEmptyPlanReason(plan);
  return (
    <StateMessage
      icon={ICONS_BY_REASON[reason]}
      title={t(`routes.reasons.${reason}.title`)}
      text={t(`routes.reasons.${reason}.text`)}
    />
  );
}

/** Lists the options of `query`, a result of `useRoutePlan`, between the labelled ends `from` and `to`. */
export default function RouteOptionList({ query, from, to }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderPlan(plan) {
    if (plan.items.length === 0) {
      return <EmptyPlan plan={plan} />;
    }
    const fastestOption = findFastestOption(plan.items);
    return (
      <>
        {plan.items.map((option, index) => (
          <RouteOptionCard
            key={index}
            option={option}
            isFastest={option === fastestOption}
            onPress={() => navigation.navigate('RouteDetail', { option, from, to })}
          />
        ))}
        {listNotableGaps(plan).map(({ mode, reason }) => (
          <NoticeBanner
            key={mode}
            tone="primary"
            icon={MODE_ICONS[mode]}
            text={t(`routes.reasons.${reason}.note`, { mode: t(`routes.modes.${mode}`) })}
          />
        ))}
      </>
    );
  }

  return (
    <QueryView query={query} area="routes">
      {renderPlan}
    </QueryView>
  );
}
