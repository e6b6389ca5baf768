import { useTranslation } from 'react-i18next';

export default function BrandMark() {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-2 text-on-header">
      <img src={`${import.meta.env.BASE_URL}logo.svg`} alt="" className="size-11 rounded-xl" />
      <p className="leading-tight">
        <span className="block text-lg font-bold">Wegwart</span>
        <span className="text-on-header-variant">{t('console.name')}</span>
      </p>
    </div>
  );
}
