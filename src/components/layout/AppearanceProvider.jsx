import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { THEMES } from '../../config/theme';
import { FormattersContext } from '../../hooks/useFormatters';
import usePlatform from '../../hooks/usePlatform';
import { createTranslator, resolveLanguage } from '../../i18n';
import { selectSettings } from '../../store/slices/settingsSlice';
import { createFormatters } from '../../utils/createFormatters';

const PAPER_SETTINGS = { icon: iconProps => <MaterialDesignIcons {...iconProps} aria-hidden /> };

/** Provides theme, language and formatters from the settings, which default to the device's. */
export default function AppearanceProvider({ children }) {
  const { appearance, locale } = usePlatform();
  const settings = useSelector(selectSettings);
  const systemColorScheme = useSyncExternalStore(appearance.subscribe, appearance.getColorScheme);
  const colorScheme = settings.theme === 'system' ? systemColorScheme : settings.theme;
  const language = resolveLanguage(settings.language, locale.getLanguageCode());
  const translator = useMemo(() => createTranslator(language), [language]);
  const formatters = useMemo(
    () => createFormatters({ t: translator.t, language, units: settings.units }),
    [translator, language, settings.units],
  );

  return (
    <I18nextProvider i18n={translator}>
      <FormattersContext value={formatters}>
        <PaperProvider theme={colorScheme === 'dark' ? THEMES.dark : THEMES.light} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </FormattersContext>
    </I18nextProvider>
  );
}
