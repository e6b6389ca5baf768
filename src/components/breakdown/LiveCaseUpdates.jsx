import { useSelector } from 'react-redux';
import useCaseNotifications from '../../hooks/useCaseNotifications';
import useCaseSync from '../../hooks/useCaseSync';
import { selectAccountEmail } from '../../store/slices/sessionSlice';

function AccountCaseUpdates() {
  useCaseSync();
  useCaseNotifications('breakdown');
  useCaseNotifications('abroad');
  return null;
}

export default function LiveCaseUpdates() {
  const accountEmail = useSelector(selectAccountEmail);
  return accountEmail && <AccountCaseUpdates key={accountEmail} />;
}
