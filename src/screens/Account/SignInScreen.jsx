import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import WelcomeCard from '../../components/account/WelcomeCard';
import ActionButton from '../../components/common/ActionButton';
import ButtonRow from '../../components/common/ButtonRow';
import SubmitButton from '../../components/form/SubmitButton';
import ClubCallButton from '../../components/help/ClubCallButton';
import DetailLayout from '../../components/layout/DetailLayout';
import useFinishSignIn from '../../hooks/useFinishSignIn';
import useFormSubmit from '../../hooks/useFormSubmit';
import { signIn } from '../../services/sessionApi';
import { signInSchema } from '../../utils/accountSchemas';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const finishSignIn = useFinishSignIn();
  const form = useForm({ resolver: yupResolver(signInSchema), defaultValues: { email: '', password: '' } });

  async function sendCredentials(credentials) {
    await dispatch(signIn(credentials));
    finishSignIn();
  }

  const submission = useFormSubmit(form, sendCredentials, 'account');
  const openWithEmail = screenName => navigation.navigate(screenName, { email: form.getValues('email') });

  return (
    <DetailLayout
      title={t('common.signIn')}
      footer={<SubmitButton submission={submission} label={t('common.signIn')} />}
    >
      <WelcomeCard />
      <EmailField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={submission.submitForm} />
      <ButtonRow>
        <ActionButton
          variant="text"
          label={t('account.reset.link')}
          onPress={() => openWithEmail('PasswordReset')}
        />
        <ActionButton
          variant="text"
          label={t('account.signUp.title')}
          onPress={() => openWithEmail('SignUp')}
        />
      </ButtonRow>
      <ClubCallButton variant="tonal" />
    </DetailLayout>
  );
}
