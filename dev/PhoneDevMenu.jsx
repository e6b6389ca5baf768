import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { baseApi } from '../src/api/baseApi';
import ActionButton from '../src/components/common/ActionButton';
import ConfirmDialog from '../src/components/common/ConfirmDialog';
import IconAction from '../src/components/common/IconAction';
import usePlatform from '../src/hooks/usePlatform';
import useSnackbar from '../src/hooks/useSnackbar';
import { signIn, signOut } from '../src/services/sessionApi';

const testLoginApi = baseApi.injectEndpoints({
  endpoints: builder => ({ listTestLogins: builder.query({ query: () => '/dev/accounts' }) }),
});

/** A button at the screen's edge that signs in with one of the dev server's test accounts. */
export default function TestLoginPicker() {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const { apiBaseUrl } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const { data, error } = testLoginApi.useListTestLoginsQuery(undefined, { skip: !isOpen });
  const accounts = data?.items.filter(({ role }) => role !== 'staff') ?? [];

  async function switchAccount(account) {
    setIsOpen(false);
    await dispatch(signOut());
    if (account) {
      await dispatch(signIn(account)).catch(({ code }) =>
        showSnackbar(`Test login failed with code "${code}"`),
      );
    }
  }

  return (
    <>
      <IconAction
        icon="account-switch"
        label="Test login"
        isFloating
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={isOpen}
        title="Test login"
        text={
          error &&
          `GET ${apiBaseUrl}/dev/accounts failed with code "${error.code}". Is the dev server running?`
        }
        confirmLabel="Guest"
        onConfirm={() => switchAccount(null)}
        onDismiss={() => setIsOpen(false)}
      >
        {accounts.map(account => (
          <ActionButton
            key={account.role}
            variant="tonal"
            label={account.role}
            onPress={() => switchAccount(account)}
          />
        ))}
      </ConfirmDialog>
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: '40%', left: -12, opacity: 0.8 },
});
