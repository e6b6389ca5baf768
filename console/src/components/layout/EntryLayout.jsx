import { useTranslation } from 'react-i18next';
import BrandMark from './BrandMark';
import LanguageButton from './LanguageButton';

/** The frame of the pages that come before the console itself. */
export default function EntryLayout({ children }) {
  const { t } = useTranslation();
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-6 bg-header p-4">
      <title>{`Wegwart ${t('console.name')}`}</title>
      <BrandMark />
      <div className="card w-full max-w-sm p-6 shadow-xl">{children}</div>
      <LanguageButton className="flex items-center gap-2 rounded-lg p-2 text-on-header-variant outline-on-header" />
    </main>
  );
}
