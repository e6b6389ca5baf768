import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../common/ActionButton';
import StateMessage from '../common/StateMessage';
import ThemedText from '../common/ThemedText';
import DetailLayout from '../layout/DetailLayout';

export default function ReportConfirmation({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <ActionButton label={t('common.done')} onPress={() => navigation.goBack()} />
      <ActionButton
        variant="text"
        label={t('traffic.reports.title')}
        onPress={() => navigation.popTo('TrafficReports')}
      />
    </>
  );
  return (
    <DetailLayout title={t('traffic.form.title')} footer={footer}>
      <StateMessage
        icon="check"
        tone="success"
        title={t('traffic.form.sentTitle')}
        text={t('traffic.form.sentText')}
      >
        <View aria-live="polite">
          <ThemedText variant="secondary" color="onSurfaceVariant" isCentered>
            {t('traffic.form.reference')}
          </ThemedText>
          <ThemedText variant="figure" color="primary" isCentered selectable>
            {report.reference}
          </ThemedText>
        </View>
      </StateMessage>
    </DetailLayout>
  );
}
