import { Check } from 'lucide-react';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastHidden } from '../../store/workspaceSlice';

const TOAST_DURATION_MS = 3000;

export default function ToastMessage() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    const timeout = setTimeout(() => dispatch(toastHidden()), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  return (
    <div role="status" className="pointer-events-none fixed right-6 bottom-16">
      {toast && (
        <p className="flex items-center gap-2 rounded-lg bg-on-surface px-4 py-2.5 font-medium text-surface shadow-lg">
          <Check size={16} />
          {toast.text}
        </p>
      )}
    </div>
  );
}
