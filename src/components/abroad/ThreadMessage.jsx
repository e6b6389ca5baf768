import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import ThemedText from '../common/ThemedText';
import ChatBubble from './ChatBubble';

/** A message that the server has stored. */
export default function ThreadMessage({ message }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const time = formatDateTime(message.sentAt);
  if (message.sender === 'system') {
    return (
      <ThemedText variant="secondary" color="onSurfaceVariant" isCentered>
        {joinDetails(t(`abroad.events.${message.code}`), time)}
      </ThemedText>
    );
  }
  const isOwn = message.sender === 'user';
  return (
    <ChatBubble
      text={message.text}
      isOwn={isOwn}
      caption={joinDetails(isOwn ? t('abroad.message.sent') : message.senderName, time)}
    />
  );
}
