import { useTranslation } from 'react-i18next';
import useSnackbar from '../../hooks/useSnackbar';
import { accountApi } from '../../services/accountApi';
import { getErrorText } from '../../utils/errorText';
import SwitchRow from '../common/SwitchRow';

const TOPIC_ICONS = {
  club: 'newspaper-variant',
  traffic: 'car-multiple',
  travel: 'bag-suitcase',
  offers: 'tag-heart',
};

/** The switch moves at once, and moves back with a message if the server does not confirm. */
export default function NewsletterRow({ newsletter: { id, topic, subscribed } }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [updateNewsletter, { isLoading, originalArgs }] = accountApi.useUpdateNewsletterMutation();

  async function handleChange(isSubscribed) {
    const { error } = await updateNewsletter({ id, subscribed: isSubscribed });
    if (error) {
      showSnackbar(t('account.newsletters.failed', { cause: getErrorText(t, error, 'account') }));
    }
  }

  return (
    <SwitchRow
      icon={TOPIC_ICONS[topic]}
      title={t(`account.newsletters.topics.${topic}.title`)}
      subtitle={t(`account.newsletters.topics.${topic}.text`)}
      value={isLoading ? originalArgs.subscribed : subscribed}
      disabled={isLoading}
      onChange={handleChange}
    />
  );
}
