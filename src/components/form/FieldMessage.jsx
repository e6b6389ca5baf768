import { useTranslation } from 'react-i18next';
import ThemedText from '../common/ThemedText';

/** The error of a field, or else its `hint`. A yup message is a translation key or `{ key, ...values }`. */
export default function FieldMessage({ error, hint }) {
  const { t } = useTranslation();
  if (!error) {
    return hint ? (
      <ThemedText variant="secondary" color="onSurfaceVariant">
        {hint}
      </ThemedText>
    ) : null;
  }
  const { message, type } = error;
  return (
    <ThemedText role="alert" variant="secondary" color="error">
      {type === 'server' ? message : t(message.key ?? message, message.key ? message : undefined)}
    </ThemedText>
  );
}
