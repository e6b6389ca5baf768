import { findUser } from '../repositories/user.repository.js';
import { getMembership } from './membership.service.js';

export function getProfile(context, userId) {
  const { memberNumber, ...membership } = getMembership(context, userId);
  return { ...findUser(context.database, userId), memberNumber, membership };
}
