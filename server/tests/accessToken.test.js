import { describe, expect, it } from 'vitest';
import { deleteSessionsOfUser } from '../src/repositories/session.repository.js';
import { createTestContext } from './support/testContext.js';

async function createUsedToken() {
  const server = await createTestContext();
  const { headers } = server.member;
  await server.api.get('/me').set(headers).expect(200);
  return { ...server, headers };
}

describe('an access token that has been accepted before', () => {
  it('is refused after 15 minutes', async () => {
    const { api, clock, headers } = await createUsedToken();
    clock.advanceMinutes(15);

    expect((await api.get('/me').set(headers)).status).toBe(401);
  });

  it('is refused once its session has ended', async () => {
    const { api, database, member, headers } = await createUsedToken();
    deleteSessionsOfUser(database, { userId: member.userId });

    expect((await api.get('/me').set(headers)).status).toBe(401);
  });
});
