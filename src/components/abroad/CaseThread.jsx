import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useAbroadReplies from '../../hooks/useAbroadReplies';
import useAnnouncement from '../../hooks/useAnnouncement';
import useCaseTexts from '../../hooks/useCaseTexts';
import useExternalApps from '../../hooks/useExternalApps';
import useRemoteConfig from '../../hooks/useRemoteConfig';
import { findLastAgentMessage, isOpenCase } from '../../utils/assistanceCase';
import LiveUpdateNote from '../breakdown/LiveUpdateNote';
import ActionButton from '../common/ActionButton';
import IconAction from '../common/IconAction';
import NoticeBanner from '../common/NoticeBanner';
import OfflineBanner from '../common/OfflineBanner';
import AnswerBubbles from './AnswerBubbles';
import ChatBubble from './ChatBubble';
import ChatLayout from './ChatLayout';
import InjuryCalls from './InjuryCalls';
import ReplyComposer from './ReplyComposer';
import ThreadMessage from './ThreadMessage';

const STATE_APPEARANCES = {
  open: { tone: 'primary', icon: 'clock-outline' },
  handled: { tone: 'success', icon: 'headset' },
  closed: { tone: 'neutral', icon: 'check-all' },
};

/** `query` is a result of `useAssistanceCase` that has data. */
export default function CaseThread({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getStateText, getReferenceText } = useCaseTexts();
  const { abroadPhone } = useRemoteConfig();
  const { callNumber } = useExternalApps();
  const abroadCase = query.data;
  const isOpen = isOpenCase(abroadCase);
  const { unsentMessages, sendMessage, submitReply } = useAbroadReplies(abroadCase.id);
  useAnnouncement(findLastAgentMessage(abroadCase)?.text);

  const stateText = `${getStateText('abroad', abroadCase)}\n${getReferenceText(abroadCase)}`;
  const pinnedContent = (
    <>
      {abroadCase.hasInjuries && abroadCase.state === 'open' && (
        <InjuryCalls countryCode={abroadCase.country} />
      )}
      <NoticeBanner {...STATE_APPEARANCES[abroadCase.state]} text={stateText} />
    </>
  );
  const footer = isOpen ? (
    <ReplyComposer onSubmit={submitReply} />
  ) : (
    <ActionButton
      variant="tonal"
      label={t('abroad.newRequest')}
      onPress={() => navigation.replace('HelpAbroad')}
    />
  );
  const callAction = abroadPhone && (
    <IconAction icon="phone" label={t('common.call')} onPress={() => callNumber(abroadPhone)} />
  );

  return (
    <ChatLayout pinnedContent={pinnedContent} footer={footer} headerAction={callAction}>
      <AnswerBubbles answers={abroadCase} />
      {abroadCase.messages.map(message => (
        <ThreadMessage key={message.id} message={message} />
      ))}
      {unsentMessages.map(({ isSending, ...message }) => (
        <ChatBubble
          key={message.idempotencyKey}
          text={message.text}
          isOwn
          caption={t(isSending ? 'abroad.message.sending' : 'abroad.message.failed')}
          captionColor={isSending ? 'onSurfaceVariant' : 'error'}
        >
          {isOpen && !isSending && (
            <ActionButton
              variant="tonal"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => sendMessage(message)}
            />
          )}
        </ChatBubble>
      ))}
      <OfflineBanner query={query} />
      {isOpen && <LiveUpdateNote assistanceCase={abroadCase} />}
    </ChatLayout>
  );
}
