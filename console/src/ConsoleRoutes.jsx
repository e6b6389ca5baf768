import { Navigate, Route, Routes } from 'react-router';
import AbroadDetail from './components/abroad/AbroadDetail';
import BreakdownDetail from './components/dispatch/BreakdownDetail';
import CallerSearch from './components/dispatch/CallerSearch';
import ConsoleLayout from './components/layout/ConsoleLayout';
import MemberDetail from './components/members/MemberDetail';
import AbroadInboxPage from './pages/AbroadInboxPage';
import DataStatusPage from './pages/DataStatusPage';
import DispatchBoardPage from './pages/DispatchBoardPage';
import MembersPage from './pages/MembersPage';
import PriceReportsPage from './pages/PriceReportsPage';
import RemoteConfigPage from './pages/RemoteConfigPage';
import TrafficReportsPage from './pages/TrafficReportsPage';

export default function ConsoleRoutes({ profile }) {
  return (
    <Routes>
      <Route element={<ConsoleLayout profile={profile} />}>
        <Route path="dispatch" element={<DispatchBoardPage />}>
          <Route path="new/:memberId?" element={<CallerSearch />} />
          <Route path=":caseId" element={<BreakdownDetail />} />
        </Route>
        <Route path="abroad" element={<AbroadInboxPage />}>
          <Route path=":caseId" element={<AbroadDetail />} />
        </Route>
        <Route path="price-reports" element={<PriceReportsPage />} />
        <Route path="traffic-reports" element={<TrafficReportsPage />} />
        <Route path="members" element={<MembersPage />}>
          <Route path=":memberId" element={<MemberDetail />} />
        </Route>
        <Route path="config" element={<RemoteConfigPage />} />
        <Route path="data" element={<DataStatusPage />} />
        <Route path="*" element={<Navigate to="/dispatch" replace />} />
        <Route index element={<Navigate to="/dispatch" replace />} />
      </Route>
    </Routes>
  );
}
