import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import ThemedText from '../common/ThemedText';

/** A yup message is a translation key or `{ key, ...values }`; a server message is already translated. */
function FieldError({ error: { message, type } }) {
  const { t } = useTranslation();
  const text = type === 'server' ? message : t(message.key ?? message, message.key ? message : undefined);
  useAnnouncement(text);
  return (
    <ThemedText role="alert" variant="secondary" color="error">
      {text}
    </ThemedText>
  );
}

/** The error of a field, or else its `hint`. */
export default function FieldMessage({ error, hint }) {
  if (error) {
    return <FieldError error={error} />;
  }
  return hint ? (
    <ThemedText variant="secondary" color="onSurfaceVariant">
      {hint}
    </ThemedText>
  ) : null;
}
