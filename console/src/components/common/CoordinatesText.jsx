import { Copy } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/workspaceSlice';
import { serializeCoordinates } from '../../utils/coordinates';

export default function CoordinatesText({ position }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const text = serializeCoordinates(position);

  async function copyText() {
    await navigator.clipboard.writeText(text);
    dispatch(toastShown(t('console.copied')));
  }

  return (
    <span className="inline-flex items-center gap-1">
      <span className="select-all">{text}</span>
      {window.isSecureContext && (
        <button
          type="button"
          aria-label={t('console.copyCoordinates')}
          title={t('console.copyCoordinates')}
          onClick={copyText}
          className="-my-1 rounded-md p-1.5 text-primary hover:bg-surface-variant"
        >
          <Copy size={14} />
        </button>
      )}
    </span>
  );
}
