import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getErrorText } from '../../../src/utils/errorText';
import { toastShown } from '../store/workspaceSlice';

/** For a change that needs no dialog. `runAction` takes the promise of a mutation and the text that confirms it. */
export default function useAction() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(mutation, successText) {
    setIsRunning(true);
    const result = await mutation;
    setIsRunning(false);
    setError(result.error);
    if (!result.error) {
      dispatch(toastShown(successText));
    }
  }

  return { runAction, isRunning, errorText: error && getErrorText(t, error, 'console') };
}
