import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { endSession, startSession } from '../../src/services/session.service.js';
import { createAssistanceContext, createBreakdownContext } from './assistanceContext.js';

const waitForEvent = (socket, eventName) => new Promise(resolve => socket.once(eventName, resolve));

function openSocket(baseUrl, accessToken) {
  const socket = io(baseUrl, { transports: ['websocket'], auth: { accessToken }, reconnection: false });
  onTestFinished(() => socket.close());
  return socket;
}

async function connectAccount({ baseUrl, context }, account) {
  const { accessToken, refreshToken } = startSession(context, account.userId);
  const socket = openSocket(baseUrl, accessToken);
  await waitForEvent(socket, 'connect');
  return { socket, refreshToken };
}

describe('socket', () => {
  it.each([undefined, 'not-a-token', { length: 3 }])('refuses the access token %j', async accessToken => {
    const { baseUrl } = await createAssistanceContext();

    const error = await waitForEvent(openSocket(baseUrl, accessToken), 'connect_error');

    expect(error.message).toBe('unauthorized');
  });

  it('sends the member the changed case', async () => {
    const testContext = await createBreakdownContext();
    const { socket } = await connectAccount(testContext, testContext.member);
    const nextEvent = waitForEvent(socket, 'caseChanged');

    await testContext.patchAsStaff({ state: 'accepted' });

    expect(await nextEvent).toEqual({
      caseType: 'breakdown',
      caseId: testContext.breakdownCase.id,
      assistanceCase: await testContext.getBody(testContext.casePath),
    });
  });

  it("sends a user none of another user's events", async () => {
    const testContext = await createBreakdownContext();
    const account = testContext.createAccount('travelMember');
    const { socket } = await connectAccount(testContext, account);
    const firstEvent = waitForEvent(socket, 'caseChanged');

    await testContext.patchAsStaff({ state: 'accepted' });
    const { body: ownCase } = await testContext.postAbroad({ account });

    expect((await firstEvent).caseId).toBe(ownCase.id);
  });

  it('sends staff a new case', async () => {
    const testContext = await createAssistanceContext();
    const { socket } = await connectAccount(testContext, testContext.staff);
    const nextEvent = waitForEvent(socket, 'caseChanged');

    await testContext.postBreakdown();

    expect((await nextEvent).assistanceCase.state).toBe('submitted');
  });

  it('disconnects a session that has signed out before the next event', async () => {
    const testContext = await createBreakdownContext();
    const { socket, refreshToken } = await connectAccount(testContext, testContext.member);
    const outcome = Promise.race([waitForEvent(socket, 'caseChanged'), waitForEvent(socket, 'disconnect')]);
    endSession(testContext.context, refreshToken);

    await testContext.patchAsStaff({ state: 'accepted' });

    expect(await outcome).toBe('io server disconnect');
  });
});
