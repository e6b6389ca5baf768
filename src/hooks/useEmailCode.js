import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { startSession } from '../services/sessionApi';
import { getErrorText } from '../utils/errorText';
import useFinishSignIn from './useFinishSignIn';
import useSnackbar from './useSnackbar';

/** The two steps that sign-up and password reset share: mail a code, then trade it for a session. */
export default function useEmailCode({ requestEndpoint, confirmEndpoint, successText }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const finishSignIn = useFinishSignIn();
  const [email, setEmail] = useState(useRoute().params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [requestCode, { isLoading: isSending }] = requestEndpoint.useMutation();

  async function sendCode(newEmail) {
    await requestCode({ email: newEmail, language: i18n.language }).unwrap();
    setEmail(newEmail);
    setIsCodeSent(true);
  }

  async function resendCode() {
    const { error } = await requestCode({ email, language: i18n.language });
    showSnackbar(error ? getErrorText(t, error, 'account') : t('account.code.resent'));
  }

  async function confirmCode(values) {
    const tokens = await dispatch(confirmEndpoint.initiate({ ...values, email }, { track: false })).unwrap();
    await dispatch(startSession({ email, tokens }));
    showSnackbar(successText);
    finishSignIn();
  }

  return {
    email,
    isCodeSent,
    isSending,
    sendCode,
    resendCode,
    confirmCode,
    changeEmail: () => setIsCodeSent(false),
  };
}
