import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId } from 'react';

/** Returns `openScreen(params)` for `screenName`. `onResult` receives what that screen passes to `useReturnResult`. */
export function useScreenResult(screenName, onResult) {
  const navigation = useNavigation();
  const route = useRoute();
  const requestId = useId();
  const screenResult = route.params?.screenResult;
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (screenResult?.requestId === requestId) {
      navigation.setParams({ screenResult: undefined });
      handleResult(screenResult.value);
    }
  }, [navigation, requestId, screenResult]);

  return params =>
    navigation.navigate(screenName, { ...params, resultTarget: { routeKey: route.key, requestId } });
}

/** Returns `returnResult(value)`, which goes back and hands `value` to the opener, if it asked for one. */
export function useReturnResult() {
  const navigation = useNavigation();
  const resultTarget = useRoute().params?.resultTarget;

  return value => {
    // A slow save can answer after the user has already gone back.
    if (!navigation.isFocused()) {
      return;
    }
    if (resultTarget) {
      const screenResult = { requestId: resultTarget.requestId, value };
      navigation.dispatch({ ...CommonActions.setParams({ screenResult }), source: resultTarget.routeKey });
    }
    navigation.goBack();
  };
}
