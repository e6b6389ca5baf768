/** Breakdown and abroad states in the order in which a case can reach them. */
const STATE_RANKS = {
  submitted: 0,
  accepted: 1,
  dispatched: 2,
  arrived: 3,
  open: 0,
  handled: 1,
  closed: 4,
  cancelled: 4,
};

export const isOpenCase = assistanceCase => assistanceCase.endedAt === null;

/** Responses and push messages can overtake each other. */
export function isOutdatedUpdate(knownCase, receivedCase) {
  return (
    receivedCase.version < knownCase.version || STATE_RANKS[receivedCase.state] < STATE_RANKS[knownCase.state]
  );
}

export const compareNewestFirst = (first, second) =>
  Date.parse(second.createdAt) - Date.parse(first.createdAt);

export const findLastAgentMessage = ({ messages = [] }) =>
  messages.filter(entry => entry.sender === 'agent').at(-1);

/** What a notification should report: `{ agentMessage }`, `{ state }` or null. */
export function findNotableChange(previousCase, currentCase) {
  const agentMessage = findLastAgentMessage(currentCase);
  if (agentMessage?.id !== findLastAgentMessage(previousCase)?.id) {
    return { agentMessage };
  }
  const hasNewEta = isOpenCase(currentCase) && currentCase.etaAt !== previousCase.etaAt;
  return currentCase.state !== previousCase.state || hasNewEta ? { state: currentCase.state } : null;
}
