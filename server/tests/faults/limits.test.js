import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { runImport } from '../../src/importers/index.js';
import { BREAKDOWN_BODY } from '../assistance/assistanceContext.js';
import { createDatexXml } from '../support/datex.js';
import { createZip } from '../support/gtfsFeed.js';
import { createFileContext } from '../support/sharedServer.js';
import { createTestContext } from '../support/testContext.js';
import { postTrafficReport } from '../support/trafficReport.js';
import { FEED_TABLES, importFile } from './importFiles.js';

const MEBIBYTE = 1024 * 1024;
const RATE_LIMIT = 3;

describe('size limits', async () => {
  const server = await createFileContext();
  const member = server.createAccount('member');

  it('refuses a JSON body over 64 KB', async () => {
    const response = await server.api
      .patch('/me')
      .set(member.headers)
      .send({ displayName: 'x'.repeat(65_536) });

    expect([response.status, response.body.code]).toEqual([413, 'too_large']);
  });

  it('takes the largest valid JSON body, a full exchange of favourites', async () => {
    const targets = Array.from({ length: 200 }, (unused, index) => ({
      targetType: 'station',
      targetId: String(index).padStart(60, '0'),
    }));

    const response = await server.api
      .patch('/me/favourites')
      .set(member.headers)
      .send({ added: targets, removed: targets });

    expect(response.status).toBe(200);
  });

  it('refuses an upload over 8 MB', async () => {
    const response = await postTrafficReport(server.api, member, { photo: Buffer.alloc(8 * MEBIBYTE + 1) });

    expect([response.status, response.body.code]).toEqual([413, 'too_large']);
  });

  it('refuses a small file that decodes to over 50 megapixels', async () => {
    const photo = await sharp(Buffer.alloc(7100 * 7100), { raw: { width: 7100, height: 7100, channels: 1 } })
      .toColourspace('b-w')
      .png()
      .toBuffer();

    const response = await postTrafficReport(server.api, member, { photo });

    expect(response.body.fields.photo.message).toContain('exceeds pixel limit');
  });

  it.each(['18,46,9,50', '9,46,18,91', '9,46,181,50', '9,46,18', '9,46,1e999,50'])(
    'refuses bbox %s',
    async bbox => {
      const response = await server.api.get('/garages').query({ bbox });

      expect([response.status, Object.keys(response.body.fields)]).toEqual([422, ['bbox']]);
    },
  );

  it('refuses a zip with over 200 entries', async () => {
    const extraTables = Object.fromEntries(
      Array.from({ length: 200 }, (unused, index) => [`${index}.txt`, 'x']),
    );

    const result = importFile(server, 'gtfs', await createZip({ ...FEED_TABLES, ...extraTables }));

    await expect(result).rejects.toThrow('the limit is 200');
  });

  it('refuses a zip entry that expands over 200 times', async () => {
    const content = await createZip({ ...FEED_TABLES, 'shapes.txt': '\n'.repeat(MEBIBYTE) });

    await expect(importFile(server, 'gtfs', content)).rejects.toThrow('over 200 times its compressed size');
  });

  it.each([
    ['traffic', '<', 100, 'expected at most 104857600'],
    ['zones', '{', 200, 'at most 200 MB'],
  ])('refuses a %s file over its size limit', async (kind, firstCharacter, maxMebibytes, message) => {
    const filePath = path.join(server.config.dataDirectory, 'sparse.data');
    fs.writeFileSync(filePath, firstCharacter);
    fs.truncateSync(filePath, maxMebibytes * MEBIBYTE + 1);

    await expect(runImport(server.context, kind, { filePath })).rejects.toThrow(message);
  });

  it.each([
    ['an entity that expands to 50 MB', `<!ENTITY text "${'x'.repeat(5000)}">`, '&text;'.repeat(10_000)],
    ['an external entity', '<!ENTITY text SYSTEM "other.xml">', '&text;'],
    ['elements nested 50,000 deep', '', '<a>'.repeat(50_000) + '</a>'.repeat(50_000)],
  ])('refuses XML with %s', async (description, declaration, detail) => {
    const xml = createDatexXml([{ id: 'e1', detail }]).replace(
      '<payload',
      `<!DOCTYPE payload [${declaration}]><payload`,
    );

    await expect(importFile(server, 'traffic', xml)).rejects.toThrow('is not complete XML');
  });
});

describe('rate limits', () => {
  const createLimitedContext = environment =>
    createTestContext({ environment: { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT), ...environment } });
  const postBreakdown = (api, { headers, vehicleId }) =>
    api
      .post('/breakdown')
      .set(headers)
      .send({ ...BREAKDOWN_BODY, vehicleId });

  /** Sends one request more than the limit and returns the last response. */
  async function exceedLimit(sendRequest) {
    for (let index = 0; index < RATE_LIMIT; index += 1) {
      await sendRequest(index);
    }
    return sendRequest(RATE_LIMIT);
  }

  it('answers 429 with Retry-After', async () => {
    const { api } = await createLimitedContext();

    const response = await exceedLimit(() => api.get('/config'));

    expect([response.status, response.body.code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it.each([
    ['0', 429],
    ['1', 200],
  ])(
    'with TRUSTED_PROXY_COUNT=%s answers changing X-Forwarded-For values with %i',
    async (proxyCount, status) => {
      const { api } = await createLimitedContext({ TRUSTED_PROXY_COUNT: proxyCount });

      const response = await exceedLimit(index =>
        api.get('/config').set('X-Forwarded-For', `192.0.2.${index}`),
      );

      expect(response.status).toBe(status);
    },
  );

  it('lets many members behind an exhausted address sign in, refresh and ask for help', async () => {
    const { api, createAccount } = await createLimitedContext();
    await exceedLimit(() => api.get('/config'));
    await exceedLimit(() => api.post('/auth/refresh').send({ refreshToken: 'unknown' }));
    const statuses = [];

    for (let index = 0; index < 12; index += 1) {
      const { email, password, vehicleId } = createAccount('member');
      const signIn = await api.post('/auth/login').send({ email, password });
      const refresh = await api.post('/auth/refresh').send({ refreshToken: signIn.body.refreshToken });
      const headers = { Authorization: `Bearer ${refresh.body.accessToken}` };
      await api.get('/me/vehicles').set(headers).expect(200);
      statuses.push((await postBreakdown(api, { headers, vehicleId })).status);
    }

    expect(statuses).toEqual(Array(12).fill(201));
  });

  it('answers an expired token behind an exhausted address with 401, so that the app refreshes it', async () => {
    const { api, clock, member } = await createLimitedContext();
    const { headers } = member;
    await exceedLimit(() => api.get('/config'));
    clock.advanceMinutes(16);

    expect((await api.get('/me/vehicles').set(headers)).status).toBe(401);
  });

  it('answers the connectivity probe behind an exhausted address', async () => {
    const { api } = await createLimitedContext();

    expect((await exceedLimit(() => api.head('/reachability'))).status).toBe(204);
  });

  it('takes the first breakdown request of a member who has exceeded the limit', async () => {
    const { api, member } = await createLimitedContext();
    await exceedLimit(() => api.get('/me').set(member.headers));

    expect((await postBreakdown(api, member)).status).toBe(201);
  });

  it('limits repeated breakdown requests', async () => {
    const { api, member } = await createLimitedContext();

    expect((await exceedLimit(() => postBreakdown(api, member))).status).toBe(429);
  });

  it('limits failed sign-ins of one address across accounts', async () => {
    const { api } = await createLimitedContext();

    const response = await exceedLimit(index =>
      api.post('/auth/login').send({ email: `${index}@example.at`, password: 'wrong' }),
    );

    expect(response.status).toBe(429);
  });
});
