import { Languages } from 'lucide-react';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeLanguageContext } from './LanguageProvider';

const LANGUAGE_NAMES = { de: 'Deutsch', en: 'English' };

export default function LanguageButton({ className }) {
  const { i18n } = useTranslation();
  const changeLanguage = useContext(ChangeLanguageContext);
  const otherLanguage = i18n.language === 'de' ? 'en' : 'de';
  return (
    <button
      type="button"
      lang={otherLanguage}
      className={className}
      onClick={() => changeLanguage(otherLanguage)}
    >
      <Languages size={18} />
      <span>{LANGUAGE_NAMES[otherLanguage]}</span>
    </button>
  );
}
