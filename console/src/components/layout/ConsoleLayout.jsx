import { WifiOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import AlertBanner from '../common/AlertBanner';
import useLiveConnection from '../../hooks/useLiveConnection';
import useWorkload from '../../hooks/useWorkload';
import NavigationSidebar from './NavigationSidebar';
import NewCaseSignal from './NewCaseSignal';
import ToastMessage from './ToastMessage';

export default function ConsoleLayout({ profile }) {
  const { t } = useTranslation();
  const workload = useWorkload();
  const socketStatus = useLiveConnection();
  const connectionStatus = workload.hasLoadError ? 'lost' : socketStatus;

  return (
    <div className="flex h-dvh min-w-240">
      <a href="#content" className="card text-link fixed -top-20 left-3 z-10 p-3 focus:top-3">
        {t('console.skipToContent')}
      </a>
      <NavigationSidebar profile={profile} workload={workload} connectionStatus={connectionStatus} />
      <main id="content" tabIndex={-1} className="flex min-w-0 flex-1 flex-col outline-none">
        <Outlet />
        {/* Below the page, so that a banner does not move a button from under the pointer. */}
        <AlertBanner isBar icon={WifiOff}>
          {connectionStatus === 'lost' && t('console.connection.lostText')}
        </AlertBanner>
        <NewCaseSignal
          newBreakdownCases={workload.newBreakdownCases}
          newAbroadCases={workload.newAbroadCases}
        />
      </main>
      <ToastMessage />
    </div>
  );
}
