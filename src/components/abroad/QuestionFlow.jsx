import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useAbroadRequest from '../../hooks/useAbroadRequest';
import useAnnouncement from '../../hooks/useAnnouncement';
import { lastAnswerRemoved, questionAnswered } from '../../store/slices/abroadSlice';
import { getNextQuestion, QUESTIONS } from '../../utils/abroadRequest';
import ActionButton from '../common/ActionButton';
import ThemedText from '../common/ThemedText';
import TextField from '../form/TextField';
import AbroadFailure from './AbroadFailure';
import AnswerBubbles from './AnswerBubbles';
import AnswerOptions from './AnswerOptions';
import ChatBubble from './ChatBubble';
import ChatLayout from './ChatLayout';
import InjuryCalls from './InjuryCalls';

function SendControls({ request }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={request.form.control}
        name="phone"
        label={t('abroad.callbackNumber')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={30}
      />
      <ActionButton
        variant="assistance"
        label={t('abroad.send')}
        isBusy={request.isSubmitting}
        onPress={request.submitForm}
      />
    </>
  );
}

export default function QuestionFlow({ profile }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useAbroadRequest(profile);
  const { answers, position } = request;
  const question = getNextQuestion(answers);
  const sendPrompt = t(position ? 'abroad.sendPrompt' : 'abroad.sendPromptWithoutPosition');
  const prompt = question ? t(`abroad.questions.${question}`) : sendPrompt;
  useAnnouncement(prompt);

  if (request.error) {
    return <AbroadFailure request={request} memberNumber={profile.memberNumber} />;
  }

  const footer = (
    <>
      {question ? (
        <AnswerOptions
          question={question}
          onAnswer={answer => dispatch(questionAnswered(question, answer))}
        />
      ) : (
        <SendControls request={request} />
      )}
      {question !== QUESTIONS[0] && (
        <ActionButton
          variant="text"
          label={t('abroad.changeLastAnswer')}
          disabled={request.isSubmitting}
          onPress={() => dispatch(lastAnswerRemoved())}
        />
      )}
    </>
  );
  const pinnedContent = answers.hasInjuries ? (
    <InjuryCalls countryCode={answers.country} />
  ) : (
    <ThemedText variant="secondary" color="onSurfaceVariant" isCentered>
      {question
        ? t('abroad.step', { step: QUESTIONS.indexOf(question) + 1, total: QUESTIONS.length })
        : t('abroad.notSentYet')}
    </ThemedText>
  );

  return (
    <ChatLayout pinnedContent={pinnedContent} footer={footer}>
      <AnswerBubbles answers={answers} />
      <ChatBubble text={prompt} />
    </ChatLayout>
  );
}
