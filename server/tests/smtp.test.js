import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import pino from 'pino';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createMailer } from '../src/config/mailer.js';
import { NEW_PASSWORD } from './support/members.js';
import { createTestContext } from './support/testContext.js';

const EMAIL = 'anna@example.at';
const SMTP_PASSWORD = 'p@ss/word';

/** Returns the `port` of an SMTP server on loopback and the `messages` that it has accepted. */
async function startSmtpServer() {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, callback) =>
      password === SMTP_PASSWORD ? callback(null, { user: username }) : callback(new Error('Wrong password')),
    async onData(stream, { envelope }, callback) {
      messages.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      callback();
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  return { port: socketServer.address().port, messages };
}

async function createSmtpContext(password) {
  const { port, messages } = await startSmtpServer();
  const mailer = createMailer({
    smtpUrl: `smtp://wegwart:${encodeURIComponent(password)}@127.0.0.1:${port}`,
    mailFrom: 'Wegwart <konto@wegwart.example>',
  });
  const { api } = await createTestContext({ overrides: { mailer, logger: pino({ level: 'silent' }) } });
  return { api, messages };
}

it('sends from MAIL_FROM to the one address', async () => {
  const { api, messages } = await createSmtpContext(SMTP_PASSWORD);

  await api.post('/auth/signup').send({ email: EMAIL });

  expect(messages).toMatchObject([{ from: 'konto@wegwart.example', to: [EMAIL] }]);
});

it('delivers a code that completes the sign-up', async () => {
  const { api, messages } = await createSmtpContext(SMTP_PASSWORD);
  await api.post('/auth/signup').send({ email: EMAIL });
  const [, code] = /^Subject: (\d{6}) /m.exec(messages[0].source);

  const response = await api
    .post('/auth/signup/confirm')
    .send({ email: EMAIL, code, displayName: 'Anna', password: NEW_PASSWORD });

  expect(response.status).toBe(201);
});

it('answers 503 when the mail server refuses the login', async () => {
  const { api } = await createSmtpContext('wrong');

  const response = await api.post('/auth/signup').send({ email: EMAIL });

  expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});
