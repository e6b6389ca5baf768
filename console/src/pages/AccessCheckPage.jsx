import { ShieldX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { signOut } from '../../../src/services/sessionApi';
import ActionButton from '../components/common/ActionButton';
import EmptyView from '../components/common/EmptyView';
import QueryContent from '../components/common/QueryContent';
import EntryLayout from '../components/layout/EntryLayout';

/** Shown while the profile loads, and to a signed-in account that is not staff. */
export default function AccessCheckPage({ query }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <EntryLayout>
      <div className="grid">
        <QueryContent query={query}>
          {({ email }) => (
            <EmptyView
              icon={ShieldX}
              title={t('console.signIn.staffOnly')}
              text={t('console.signIn.staffOnlyText', { email })}
            />
          )}
        </QueryContent>
        <ActionButton onClick={() => dispatch(signOut())}>{t('console.signOut')}</ActionButton>
      </div>
    </EntryLayout>
  );
}
