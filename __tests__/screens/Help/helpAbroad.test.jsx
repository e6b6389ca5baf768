import { act, screen, waitFor } from '@testing-library/react-native';
import { emitCaseChange } from '../../../dev/fakes/fakePushService';
import { changeDevice, enterText, pressControl, renderApp, restartApp } from '../../support/renderApp';

const UDINE = { lat: 46.0711, lng: 13.2346 };
const OPEN_CASE = {
  id: 'case-1',
  reference: 'A-4K7QX',
  userId: 'user-1',
  idempotencyKey: null,
  country: 'IT',
  situation: 'breakdown',
  hasInjuries: false,
  isDrivable: false,
  phone: '+436600000000',
  ...UDINE,
  state: 'open',
  messages: [],
  version: 1,
  createdAt: '2027-01-12T09:00:00.000Z',
  updatedAt: '2027-01-12T09:00:00.000Z',
  endedAt: null,
};

const renderQuestions = () =>
  renderApp({ role: 'travelMember', path: 'abroad', device: { position: UDINE } });

function renderThread(abroadCase = OPEN_CASE, path = 'abroad/case-1') {
  const responses = { 'GET /abroad': { items: [abroadCase] }, 'GET /abroad/case-1': abroadCase };
  return renderApp({ role: 'travelMember', path, responses });
}

async function giveAnswers(...answers) {
  for (const answer of answers) {
    await pressControl(answer);
  }
}

async function sendReply(environment, network) {
  await enterText('Your message', 'We are at the toll booth');
  await changeDevice(environment.device, { network });
  await pressControl('Send message');
}

it('Acceptance check 8: Abroad gate', async () => {
  await renderApp({ role: 'member', path: 'help' });

  await pressControl(/Help abroad/);

  expect(await screen.findByText('Travel cover is needed')).toBeOnTheScreen();
});

it('asks an expired member to renew', async () => {
  await renderApp({ role: 'expiredMember', path: 'abroad' });

  expect(await screen.findByText('Your membership has expired')).toBeOnTheScreen();
});

it('leads to the breakdown request when the country is Austria', async () => {
  await renderQuestions();
  await pressControl('Another country');
  await enterText('Search for a country', 'austr');

  await pressControl(/Austria/);

  expect(await screen.findByRole('radio', { name: 'Battery' })).toBeOnTheScreen();
});

it("offers the country's ambulance as soon as someone is hurt", async () => {
  await renderQuestions();

  await giveAnswers('Italy', 'Accident', 'Yes');

  expect(screen.getByRole('button', { name: 'Call Ambulance, 118' })).toBeOnTheScreen();
});

it('sends the corrected answers with position and callback number', async () => {
  const { api } = await renderQuestions();
  api.setResponse('POST /abroad', OPEN_CASE, 201);
  await giveAnswers('Italy', 'Theft', 'Change the last answer', 'Breakdown', 'No', 'No');

  await pressControl('Request help');

  await screen.findByText(/Case A-4K7QX/);
  expect(api.getRequests('POST /abroad')[0].body).toEqual({
    country: 'IT',
    situation: 'breakdown',
    hasInjuries: false,
    isDrivable: false,
    phone: '+43 660 0000000',
    ...UDINE,
  });
});

it('shows what to read out on the phone when the request cannot be sent', async () => {
  const { device } = await renderQuestions();
  await giveAnswers('Italy', 'Breakdown', 'No', 'No');
  await changeDevice(device, { network: 'offline' });

  await pressControl('Request help');

  expect(await screen.findByRole('button', { name: /^Call \+43/ })).toBeOnTheScreen();
  expect(screen.getByText('10 482 913')).toBeOnTheScreen();
  expect(screen.getByText('W 48213 K')).toBeOnTheScreen();
});

it('keeps the answers over a restart', async () => {
  const environment = await renderQuestions();
  await giveAnswers('Italy', 'Illness');

  await restartApp(environment, { sliceName: 'abroad', storedText: 'illness', path: 'abroad' });

  expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
});

it('repeats a failed message with the same idempotency key', async () => {
  const environment = await renderThread();
  await sendReply(environment, 'lostResponse');

  await pressControl('Retry');

  const getKeys = () =>
    environment.api
      .getRequests('POST /abroad/case-1/messages')
      .map(({ headers }) => headers['idempotency-key']);
  await waitFor(() => expect(getKeys()).toHaveLength(2));
  expect(getKeys()[1]).toBe(getKeys()[0]);
});

it('keeps a failed message over a restart without sending it', async () => {
  const environment = await renderThread();
  await sendReply(environment, 'offline');

  await restartApp(environment, {
    sliceName: 'abroad',
    storedText: 'toll booth',
    path: 'abroad/case-1',
    device: { network: 'online' },
  });

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(environment.api.getRequests('POST /abroad/case-1/messages')).toEqual([]);
});

it('offers no reply in a closed case', async () => {
  await renderThread({ ...OPEN_CASE, state: 'closed', endedAt: '2027-01-12T10:00:00.000Z' });

  await screen.findByText(/Your case is closed/);

  expect(screen.queryByLabelText('Your message')).toBeNull();
});

it("notifies of an agent's message elsewhere in the app and opens the thread on a tap", async () => {
  const { device } = await renderThread(OPEN_CASE, 'help');
  await waitFor(() => expect(device.state.isPushRegistered).toBe(true));
  const sentAt = new Date().toISOString();
  const message = {
    id: 'message-1',
    sender: 'agent',
    senderName: 'Eva',
    text: 'A tow truck is coming.',
    sentAt,
  };
  const answeredCase = { ...OPEN_CASE, messages: [message], version: 2, updatedAt: sentAt };

  await act(async () => emitCaseChange(device, 'abroad', answeredCase));
  expect(device.state.shownNotifications).toMatchObject([{ body: 'A tow truck is coming.' }]);
  await act(async () => device.notificationPresses.emit(device.state.shownNotifications[0].url));

  expect(await screen.findByText('A tow truck is coming.')).toBeOnTheScreen();
});
