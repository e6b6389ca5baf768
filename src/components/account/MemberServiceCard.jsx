import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import useExternalApps from '../../hooks/useExternalApps';
import useProfile from '../../hooks/useProfile';
import useRemoteConfig from '../../hooks/useRemoteConfig';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import SurfaceCard from '../common/SurfaceCard';
import ThemedText from '../common/ThemedText';

/** Reaches the club by call or e-mail. `title` and the member number make the subject. */
export default function MemberServiceCard({ title, text }) {
  const { t } = useTranslation();
  const { memberServicePhone, supportEmail } = useRemoteConfig();
  const { callNumber, writeEmail } = useExternalApps();
  const memberNumber = useProfile().data?.memberNumber;
  const subject = memberNumber ? t('account.service.subject', { title, memberNumber }) : title;
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.texts}>
        <ThemedText role="heading" variant="section">
          {title}
        </ThemedText>
        <ThemedText color="onSurfaceVariant">{text}</ThemedText>
      </View>
      <ButtonRow>
        {memberServicePhone && (
          <ActionButton
            variant="tonal"
            icon="phone"
            label={t('common.call')}
            onPress={() => callNumber(memberServicePhone)}
          />
        )}
        {supportEmail && (
          <ActionButton
            variant="tonal"
            icon="email-outline"
            label={t('account.service.email')}
            onPress={() => writeEmail(supportEmail, subject)}
          />
        )}
      </ButtonRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  texts: { gap: SPACING.xs },
});
