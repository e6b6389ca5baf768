import { Database, Fuel, Globe, KeyRound, LogOut, Settings, TrafficCone, Users, Wrench } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { NavLink } from 'react-router';
import useFormatters from '../../../../src/hooks/useFormatters';
import { signOut } from '../../../../src/services/sessionApi';
import StatusTag from '../common/StatusTag';
import useClock from '../../hooks/useClock';
import BrandMark from './BrandMark';
import LanguageButton from './LanguageButton';
import PasswordDialog from './PasswordDialog';

const ITEM_CLASSES =
  'flex min-h-10 w-full items-center gap-3 rounded-lg px-3 font-medium text-on-header-variant outline-on-header hover:bg-on-header/10 aria-[current=page]:bg-on-header/15 aria-[current=page]:text-on-header';
const CONNECTION_TONES = { connecting: 'neutral', connected: 'success', lost: 'error' };

function SidebarLink({ to, icon: Icon, label, count = 0 }) {
  return (
    <NavLink to={to} className={ITEM_CLASSES}>
      <Icon size={18} />
      <span className="flex-1">{label}</span>
      {count > 0 && <StatusTag tone="assistance">{count}</StatusTag>}
    </NavLink>
  );
}

export default function NavigationSidebar({ profile, workload, connectionStatus }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const dispatch = useDispatch();
  const nowMs = useClock();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  return (
    <header className="flex w-58 shrink-0 flex-col gap-5 overflow-y-auto bg-header p-3 text-on-header">
      <BrandMark />
      <nav className="flex-1 space-y-1">
        <SidebarLink
          to="/dispatch"
          icon={Wrench}
          label={t('console.dispatch.title')}
          count={workload.newBreakdownCases.length}
        />
        <SidebarLink
          to="/abroad"
          icon={Globe}
          label={t('console.abroad.title')}
          count={workload.awaitingReplyCount}
        />
        <hr className="m-3 border-on-header/20" />
        <SidebarLink to="/price-reports" icon={Fuel} label={t('console.prices.title')} />
        <SidebarLink
          to="/traffic-reports"
          icon={TrafficCone}
          label={t('console.traffic.title')}
          count={workload.newTrafficReportCount}
        />
        <SidebarLink to="/members" icon={Users} label={t('console.members.title')} />
        <hr className="m-3 border-on-header/20" />
        <SidebarLink to="/config" icon={Settings} label={t('console.config.title')} />
        <SidebarLink
          to="/data"
          icon={Database}
          label={t('console.data.title')}
          count={workload.overdueDataCount}
        />
      </nav>
      <div>
        <div className="mb-2 space-y-1 rounded-xl bg-on-header/10 p-3">
          <div className="flex items-center justify-between">
            <span className="text-xl font-bold">{formatTime(nowMs)}</span>
            <StatusTag tone={CONNECTION_TONES[connectionStatus]}>
              {t(`console.connection.${connectionStatus}`)}
            </StatusTag>
          </div>
          <p className="truncate text-on-header-variant">{profile.displayName}</p>
        </div>
        <LanguageButton className={ITEM_CLASSES} />
        <button type="button" className={ITEM_CLASSES} onClick={() => setIsChangingPassword(true)}>
          <KeyRound size={18} />
          {t('console.password.title')}
        </button>
        <button type="button" className={ITEM_CLASSES} onClick={() => dispatch(signOut())}>
          <LogOut size={18} />
          {t('console.signOut')}
        </button>
      </div>
      {isChangingPassword && <PasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </header>
  );
}
