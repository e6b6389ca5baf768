import { useSelector } from 'react-redux';
import OverviewContent from '../../components/overview/OverviewContent';
import WelcomeContent from '../../components/overview/WelcomeContent';
import useCurrentPosition from '../../hooks/useCurrentPosition';
import { selectIsOnboardingCompleted } from '../../store/slices/onboardingSlice';

/** The welcome is a state of this tab, so that the tab bar and breakdown help stay one tap away. */
export default function OverviewScreen() {
  const location = useCurrentPosition();
  const isOnboardingCompleted = useSelector(selectIsOnboardingCompleted);
  return isOnboardingCompleted ? (
    <OverviewContent location={location} />
  ) : (
    <WelcomeContent location={location} />
  );
}
