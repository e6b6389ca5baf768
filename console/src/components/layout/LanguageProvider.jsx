import { createContext, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { FormattersContext } from '../../../../src/hooks/useFormatters';
import { resolveLanguage } from '../../../../src/i18n';
import { createFormatters } from '../../../../src/utils/createFormatters';
import { createConsoleTranslator } from '../../i18n';

const LANGUAGE_KEY = 'wegwart-console:language';

export const ChangeLanguageContext = createContext(null);

function getInitialLanguage() {
  return resolveLanguage(localStorage.getItem(LANGUAGE_KEY) ?? 'system', navigator.language.split('-')[0]);
}

export default function LanguageProvider({ children }) {
  const [language, setLanguage] = useState(getInitialLanguage);
  const translator = useMemo(() => createConsoleTranslator(language), [language]);
  const formatters = useMemo(
    () => createFormatters({ t: translator.t, language, units: 'metric' }),
    [translator, language],
  );

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  function changeLanguage(newLanguage) {
    localStorage.setItem(LANGUAGE_KEY, newLanguage);
    setLanguage(newLanguage);
  }

  return (
    <I18nextProvider i18n={translator}>
      <FormattersContext value={formatters}>
        <ChangeLanguageContext value={changeLanguage}>{children}</ChangeLanguageContext>
      </FormattersContext>
    </I18nextProvider>
  );
}
