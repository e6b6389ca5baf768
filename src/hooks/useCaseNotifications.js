import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DEEP_LINK_PREFIX, MINUTE_MS } from '../config/constants';
import { selectCases } from '../store/slices/casesSlice';
import { selectIsAppActive } from '../store/slices/deviceSlice';
import { selectSettings } from '../store/slices/settingsSlice';
import { findNotableChange } from '../utils/assistanceCase';
import useCaseTexts from './useCaseTexts';
import usePlatform from './usePlatform';

// What happened while the app was closed for long is no longer news.
const MAX_CHANGE_AGE_MS = 10 * MINUTE_MS;

/** Posts a notification for a new state, arrival time or agent message, unless that case is on screen. */
export default function useCaseNotifications(caseType) {
  const { t } = useTranslation();
  const { notifications } = usePlatform();
  const rootNavigation = useNavigation();
  const { getStateText, getArrivalText, getReferenceText } = useCaseTexts();
  const isAppActive = useSelector(selectIsAppActive);
  const { areNotificationsEnabled } = useSelector(selectSettings);
  const cases = useSelector(state => selectCases(state, caseType));
  const previousCasesRef = useRef(cases);

  const notifyOfChange = useEffectEvent((assistanceCase, { agentMessage }) => {
    const { id, updatedAt } = assistanceCase;
    const isOnScreen = isAppActive && rootNavigation.getCurrentRoute()?.params?.caseId === id;
    if (!areNotificationsEnabled || isOnScreen || Date.now() - Date.parse(updatedAt) > MAX_CHANGE_AGE_MS) {
      return;
    }
    const stateContent = {
      title: getStateText(caseType, assistanceCase),
      body: getArrivalText(assistanceCase) ?? getReferenceText(assistanceCase),
    };
    notifications.show({
      id: `case-${id}`,
      channel: { id: 'assistance', name: t('breakdown.live.channel') },
      url: `${DEEP_LINK_PREFIX}${caseType}/${id}`,
      ...(agentMessage ? { title: t('breakdown.live.agentMessage'), body: agentMessage.text } : stateContent),
    });
  });

  useEffect(() => {
    for (const currentCase of cases) {
      const previousCase = previousCasesRef.current.find(knownCase => knownCase.id === currentCase.id);
      const change = previousCase && findNotableChange(previousCase, currentCase);
      if (change) {
        notifyOfChange(currentCase, change);
      }
    }
    previousCasesRef.current = cases;
  }, [cases]);
}
