import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import LocationPrompt from '../../components/common/LocationPrompt';
import SkeletonRows from '../../components/common/SkeletonRows';
import TabLayout from '../../components/layout/TabLayout';
import DestinationShortcuts from '../../components/routes/DestinationShortcuts';
import EndpointCard from '../../components/routes/EndpointCard';
import PlannerLinks from '../../components/routes/PlannerLinks';
import PlanSettings from '../../components/routes/PlanSettings';
import RouteOptionList from '../../components/routes/RouteOptionList';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import useRoutePlan from '../../hooks/useRoutePlan';
import { useScreenResult } from '../../hooks/useScreenResult';
import { modeToggled, selectRouteModes } from '../../store/slices/routesSlice';
import { CURRENT_POSITION, resolveRouteEnd } from '../../utils/routePlan';

function PlannedOptions(request) {
  return <RouteOptionList query={useRoutePlan(request)} from={request.from} to={request.to} />;
}

export default function RoutePlannerScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const location = useCurrentPosition();
  const modes = useSelector(selectRouteModes);
  const [ends, setEnds] = useState({ from: CURRENT_POSITION, to: null });
  const [departAt, setDepartAt] = useState(undefined);
  const chooseTo = to => setEnds({ ...ends, to });
  const openFromSearch = useScreenResult('LocationSearch', from => setEnds({ ...ends, from }));
  const openToSearch = useScreenResult('LocationSearch', chooseTo);

  const positionLabel = t('common.myPosition');
  const from = resolveRouteEnd(ends.from, location.position, positionLabel);
  const to = resolveRouteEnd(ends.to, location.position, positionLabel);
  const getLabel = end => (end?.isCurrentPosition ? positionLabel : end?.label);

  function renderPlan() {
    if (!ends.from || !ends.to) {
      return !ends.to && <DestinationShortcuts onSelect={chooseTo} />;
    }
    if (from && to) {
      return <PlannedOptions from={from} to={to} modes={modes} departAt={departAt} />;
    }
    return location.isLocating ? (
      <SkeletonRows />
    ) : (
      <LocationPrompt location={location} text={t('routes.planner.locationText')} />
    );
  }

  const header = (
    <>
      <EndpointCard
        fromLabel={getLabel(ends.from)}
        toLabel={getLabel(ends.to)}
        onChooseFrom={() => openFromSearch({ title: t('routes.planner.start'), followsPosition: true })}
        onChooseTo={() => openToSearch({ title: t('routes.planner.destination'), followsPosition: true })}
        onClearTo={() => chooseTo(null)}
        onSwap={() => setEnds({ from: ends.to, to: ends.from })}
      />
      <PlanSettings
        modes={modes}
        onToggleMode={mode => dispatch(modeToggled(mode))}
        departAt={departAt}
        onChangeDepartAt={setDepartAt}
      />
    </>
  );

  return (
    <TabLayout header={header}>
      {renderPlan()}
      <PlannerLinks position={location.position} from={from} to={to} />
    </TabLayout>
  );
}
