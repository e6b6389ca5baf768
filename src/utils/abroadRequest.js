export const QUESTIONS = ['country', 'situation', 'hasInjuries', 'isDrivable'];
export const SITUATIONS = ['breakdown', 'accident', 'illness', 'theft', 'other'];

export const listAnsweredQuestions = answers => QUESTIONS.filter(question => question in answers);

/** Undefined once every question is answered. */
export const getNextQuestion = answers => QUESTIONS.find(question => !(question in answers));

export const hasSameAnswers = (answers, abroadCase) =>
  QUESTIONS.every(question => answers[question] === abroadCase[question]);

/** `profile` is undefined for a guest. */
export const hasActiveTravelCover = profile =>
  profile?.membership.status === 'active' && profile.membership.hasTravelCover;
