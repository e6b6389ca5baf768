import { NotFoundError } from '../errors.js';
import { listSubscribedTopics, saveSubscription } from '../repositories/newsletter.repository.js';

const NEWSLETTER_TOPICS = ['club', 'traffic', 'travel', 'offers'];

export function listNewsletters({ database }, userId) {
  const subscribedTopics = listSubscribedTopics(database, userId);
  return NEWSLETTER_TOPICS.map(topic => ({ id: topic, topic, subscribed: subscribedTopics.includes(topic) }));
}

export function changeSubscription({ database, clock }, { userId, topic, subscribed }) {
  if (!NEWSLETTER_TOPICS.includes(topic)) {
    throw new NotFoundError(`Newsletter ${topic} not found`);
  }
  saveSubscription(database, { userId, topic, subscribed, changedAt: clock.now().toISOString() });
  return { id: topic, topic, subscribed };
}
