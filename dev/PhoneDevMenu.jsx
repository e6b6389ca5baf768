import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { baseApi } from '../src/api/baseApi';
import ActionButton from '../src/components/common/ActionButton';
import ConfirmDialog from '../src/components/common/ConfirmDialog';
import IconAction from '../src/components/common/IconAction';
import usePlatform from '../src/hooks/usePlatform';
import useSnackbar from '../src/hooks/useSnackbar';
import { signIn, signOut } from '../src/services/sessionApi';
import { selectIsSignedIn } from '../src/store/slices/sessionSlice';
import { sendNextStatus } from './scriptedPush';

const testLoginApi = baseApi.injectEndpoints({
  endpoints: builder => ({ listTestLogins: builder.query({ query: () => '/dev/accounts' }) }),
});

/** A button at the screen's edge that signs in with a test account and scripts the fake push service of `pushDevice`. */
export default function PhoneDevMenu({ pushDevice }) {
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const { apiBaseUrl, keychain } = usePlatform();
  const isSignedIn = useSelector(selectIsSignedIn);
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

  async function pushNextStatus() {
    setIsOpen(false);
    const tokens = await keychain.getTokens();
    showSnackbar(await sendNextStatus(pushDevice, { apiBaseUrl, tokens }).catch(({ message }) => message));
  }

  return (
    <>
      <IconAction
        icon="account-switch"
        label="Dev menu"
        isFloating
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={isOpen}
        title="Dev menu"
        text={
          error &&
          `GET ${apiBaseUrl}/dev/accounts failed with code "${error.code}". Is the dev server running?`
        }
        confirmLabel="Sign out"
        onConfirm={() => switchAccount(null)}
        onDismiss={() => setIsOpen(false)}
      >
        {accounts.map(account => (
          <ActionButton
            key={account.role}
            variant="tonal"
            label={`Sign in as ${account.role}`}
            onPress={() => switchAccount(account)}
          />
        ))}
        {isSignedIn && <ActionButton label="Send the next breakdown status" onPress={pushNextStatus} />}
      </ConfirmDialog>
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: '40%', left: -12, opacity: 0.8 },
});
