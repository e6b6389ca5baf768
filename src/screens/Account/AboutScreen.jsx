import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BrandCard from '../../components/account/BrandCard';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import SectionTitle from '../../components/common/SectionTitle';
import ThemedText from '../../components/common/ThemedText';
import DetailLayout from '../../components/layout/DetailLayout';
import usePlatform from '../../hooks/usePlatform';
import useRemoteConfig from '../../hooks/useRemoteConfig';
import useSnackbar from '../../hooks/useSnackbar';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const CREDIT_ICONS = {
  map: 'map',
  fuel: 'gas-station',
  transit: 'train',
  traffic: 'car-multiple',
  parking: 'parking',
};

export default function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion, linking } = usePlatform();
  const { privacyUrl } = useRemoteConfig();
  const showSnackbar = useSnackbar();

  async function openLink(url) {
    if (!(await linking.openUrl(url))) {
      showSnackbar(t('account.about.noBrowser', { url }));
    }
  }

  return (
    <DetailLayout title={t('account.about.title')}>
      <BrandCard>
        <View>
          <ThemedText color="onHeader">{t('account.about.text')}</ThemedText>
          <ThemedText variant="secondary" color="onHeaderVariant">
            {t('account.about.version', { appVersion })}
          </ThemedText>
        </View>
      </BrandCard>
      {privacyUrl && (
        <RowGroup>
          <ListRow
            role="link"
            icon="shield-lock"
            title={t('account.about.privacy')}
            onPress={() => openLink(privacyUrl)}
          />
        </RowGroup>
      )}
      <SectionTitle>{t('account.about.creditsTitle')}</SectionTitle>
      <RowGroup>
        <ListRow
          role="link"
          icon="road-variant"
          title={t('account.about.credits.streets.title')}
          subtitle={t('account.about.credits.streets.text')}
          onPress={() => openLink(OPENSTREETMAP_COPYRIGHT_URL)}
        />
        {Object.entries(CREDIT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.about.credits.${name}.title`)}
            subtitle={t(`account.about.credits.${name}.text`)}
          />
        ))}
      </RowGroup>
    </DetailLayout>
  );
}
