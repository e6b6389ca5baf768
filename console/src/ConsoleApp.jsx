import { useSelector, Provider } from 'react-redux';
import { BrowserRouter } from 'react-router';
import { PlatformContext } from '../../src/hooks/usePlatform';
import { profileApi } from '../../src/services/profileApi';
import { selectIsSignedIn } from '../../src/store/slices/sessionSlice';
import LanguageProvider from './components/layout/LanguageProvider';
import ConsoleRoutes from './ConsoleRoutes';
import AccessCheckPage from './pages/AccessCheckPage';
import SignInPage from './pages/SignInPage';

function StaffGate() {
  const profileQuery = profileApi.useGetProfileQuery();
  const profile = profileQuery.data;
  return profile?.role === 'staff' ? (
    <ConsoleRoutes profile={profile} />
  ) : (
    <AccessCheckPage query={profileQuery} />
  );
}

function SessionGate() {
  return useSelector(selectIsSignedIn) ? <StaffGate /> : <SignInPage />;
}

export default function ConsoleApp({ store, platform }) {
  return (
    <Provider store={store}>
      <PlatformContext value={platform}>
        <LanguageProvider>
          <BrowserRouter basename={import.meta.env.BASE_URL}>
            <SessionGate />
          </BrowserRouter>
        </LanguageProvider>
      </PlatformContext>
    </Provider>
  );
}
