import { getStatement } from '../config/database.js';

export function listSubscribedTopics(database, userId) {
  return getStatement(database, 'SELECT topic FROM newsletter_subscriptions WHERE user_id = ? AND subscribed')
    .pluck()
    .all(userId);
}

export function saveSubscription(database, { userId, topic, subscribed, changedAt }) {
  getStatement(
    database,
    'INSERT OR REPLACE INTO newsletter_subscriptions (user_id, topic, subscribed, changed_at) VALUES (?, ?, ?, ?)',
  ).run(userId, topic, Number(subscribed), changedAt);
}
