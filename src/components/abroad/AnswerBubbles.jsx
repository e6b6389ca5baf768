import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import useCountryName from '../../hooks/useCountryName';
import { listAnsweredQuestions } from '../../utils/abroadRequest';
import ChatBubble from './ChatBubble';

/** The questions that `answers`, a draft's answers or a case, has answered. */
export default function AnswerBubbles({ answers }) {
  const { t } = useTranslation();
  const getCountryName = useCountryName();

  function getAnswerText(question) {
    if (question === 'country') {
      return getCountryName(answers.country);
    }
    if (question === 'situation') {
      return t(`abroad.situations.${answers.situation}`);
    }
    return t(answers[question] ? 'common.yes' : 'common.no');
  }

  return listAnsweredQuestions(answers).map(question => (
    <Fragment key={question}>
      <ChatBubble text={t(`abroad.questions.${question}`)} />
      <ChatBubble text={getAnswerText(question)} isOwn />
    </Fragment>
  ));
}
