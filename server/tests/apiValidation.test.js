import { describe, expect, it } from 'vitest';
import { createFileContext } from './support/sharedServer.js';

const { api, createAccount } = await createFileContext();
const member = createAccount('member');

describe('request validation', () => {
  it.each([
    ['a missing parameter', '/fuel/cheapest?lng=16&fuel=diesel', 'lat', 'required'],
    ['an empty number', '/fuel/cheapest?lat=&lng=16&fuel=diesel', 'lat', 'type'],
    ['a repeated parameter', '/fuel/cheapest?lat=48&lat=47&lng=16&fuel=diesel', 'lat', 'type'],
    ['a number out of range', '/fuel/cheapest?lat=Infinity&lng=16&fuel=diesel', 'lat', 'maximum'],
    ['an unknown parameter', '/health?verbose=1', 'verbose', 'additionalProperties'],
    ['a list that is too short', '/chargers?bbox=16,48,17', 'bbox', 'minItems'],
    ['an overlong path parameter', `/chargers/${'x'.repeat(201)}`, 'id', 'maxLength'],
    ['invalid percent-encoding', '/chargers/%E0%A4', 'id', 'invalid'],
  ])('names the field of %s', async (title, url, fieldName, code) => {
    const response = await api.get(url);

    expect(response.status).toBe(422);
    expect(response.body.fields).toMatchObject({ [fieldName]: { code } });
  });

  it('validates a header', async () => {
    const response = await api.post('/breakdown').set(member.headers).set('Idempotency-Key', 'x'.repeat(101));

    expect(response.body.fields).toMatchObject({ 'idempotency-key': { code: 'maxLength' } });
  });

  it('does not convert the types of a JSON body', async () => {
    const response = await api.post('/auth/refresh').send({ refreshToken: 12 });

    expect(response.body.fields).toMatchObject({ refreshToken: { code: 'type' } });
  });

  it('refuses a missing body', async () => {
    const response = await api.post('/auth/refresh');

    expect(response.body.fields).toMatchObject({ body: { code: 'required' } });
  });

  it('refuses a body of another media type', async () => {
    const response = await api.post('/auth/refresh').type('form').send({ refreshToken: 'token' });

    expect(response.status).toBe(415);
  });

  it('refuses a truncated multipart body', async () => {
    const response = await api
      .post('/traffic-reports')
      .set(member.headers)
      .type('multipart/form-data; boundary=part')
      .send('--part\r\nContent-Disposition: form-data; name="type"\r\n\r\njam');

    expect(response.status).toBe(422);
  });

  it('answers 404 for an undocumented path', async () => {
    expect((await api.get('/unknown')).status).toBe(404);
  });

  it('answers 405 for an undocumented method', async () => {
    expect((await api.delete('/health')).status).toBe(405);
  });
});
