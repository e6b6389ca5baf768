import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  checkProperty,
  listKeyPaths,
  malformedText,
  malformedValue,
  replaceValue,
} from './malformedValues.js';
import {
  createOwner,
  formatPath,
  OPERATIONS,
  prepareRequest,
  sendRequest,
  startPopulatedServer,
} from './operations.js';
import { watchCommits } from './secondConnection.js';

// A wrong code uses up an attempt, so these write although they refuse.
const ATTEMPT_COUNTING_OPERATION_IDS = ['confirmSignUp', 'confirmPasswordReset'];
const JSON_TYPE = { 'Content-Type': 'application/json' };
const MULTIPART_TYPE = { 'Content-Type': 'multipart/form-data; boundary=b' };
const UNREADABLE_BODIES = [
  [{}, undefined],
  [JSON_TYPE, '{"text":'],
  [JSON_TYPE, '[]'],
  [JSON_TYPE, '['.repeat(30_000) + ']'.repeat(30_000)],
  [{ ...JSON_TYPE, 'Content-Encoding': 'gzip' }, '{}'],
  [{ 'Content-Type': 'application/json; charset=unknown' }, '{}'],
  [{ 'Content-Type': ';;=' }, '{}'],
  [{ 'Content-Type': 'multipart/form-data' }, 'text'],
  [MULTIPART_TYPE, '--b\r\nno header\r\n\r\n--b--'],
  [MULTIPART_TYPE, '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\ntruncated'],
];

const server = await startPopulatedServer();

const prepareNewRequest = async operation => prepareRequest(server, operation, await createOwner(server));

/** An arbitrary `[keyPath, value]` that replaces one input of `request`, or adds an unknown one. */
function createMutationArbitrary({ operation, pathValues, query, body }) {
  const pairWith = valueArbitrary => keyPath => fc.tuple(fc.constant(keyPath), valueArbitrary);
  const listInputs = (part, value) => listKeyPaths({ [part]: value }).slice(1);
  const pathSegment = fc.oneof(malformedText.map(encodeURIComponent), fc.constant('%E0%A4%A'));
  const queryValue = fc.oneof(malformedText, malformedText, fc.array(malformedText, { maxLength: 2 }));
  return fc.oneof(
    ...listInputs('pathValues', pathValues).map(pairWith(pathSegment)),
    ...listInputs('query', query).map(pairWith(queryValue)),
    ...listInputs('body', body).map(pairWith(operation.isMultipart ? malformedText : malformedValue)),
    fc.tuple(
      fc.constantFrom(['query', 'unknown[]'], ['headers', 'Authorization'], ['headers', 'Idempotency-Key']),
      fc.string({ size: 'medium' }).map(text => `Bearer ${text}`),
    ),
  );
}

describe('malformed input', () => {
  it.each(OPERATIONS)('$method $path never fails, and writes nothing when it refuses', async operation => {
    const getDataVersion = watchCommits(server);
    const mayWriteOnRefusal = ATTEMPT_COUNTING_OPERATION_IDS.includes(operation.operationId);
    let request = await prepareNewRequest(operation);

    async function checkMutation([keyPath, value]) {
      const dataVersion = getDataVersion();
      const response = await sendRequest(server, replaceValue(request, keyPath, value));
      const hasWritten = getDataVersion() !== dataVersion;

      expect(response.status, response.text).toBeLessThan(500);
      expect(hasWritten && !response.ok && !mayWriteOnRefusal, response.text).toBe(false);
      if (hasWritten || response.status === 429) {
        request = await prepareNewRequest(operation);
      }
    }

    await checkProperty(createMutationArbitrary(request), checkMutation);
  });

  it.each(OPERATIONS.filter(({ hasBody }) => hasBody))(
    '$method $path refuses an unreadable body',
    async operation => {
      const { pathValues, headers } = await prepareNewRequest(operation);
      const url = server.baseUrl + formatPath({ operation, pathValues });
      const method = operation.method.toUpperCase();

      for (const [typeHeaders, body] of UNREADABLE_BODIES) {
        const response = await fetch(url, { method, headers: { ...headers, ...typeHeaders }, body });

        const description = `${JSON.stringify(typeHeaders)} ${body?.slice(0, 30)}: ${await response.text()}`;
        expect([415, 422], description).toContain(response.status);
      }
    },
  );
});

describe('inputs that once failed', () => {
  const prepareOperation = id => prepareNewRequest(OPERATIONS.find(({ operationId }) => operationId === id));

  it('takes a breakdown note that was cut inside an emoji', async () => {
    const request = await prepareOperation('requestBreakdownHelp');

    const response = await sendRequest(server, replaceValue(request, ['body', 'note'], 'Hilfe \ud83d'));

    expect(response.body.note).toBe('Hilfe \ufffd');
  });

  it.each([
    ['updateStaffBreakdownCase', ['body', 'etaAt'], '9999-12-31T23:59:59-23:59'],
    ['listStaffTrafficReports', ['query', 'page'], '1e999'],
  ])('%s refuses %j = %s', async (operationId, keyPath, value) => {
    const request = await prepareOperation(operationId);

    expect((await sendRequest(server, replaceValue(request, keyPath, value))).status).toBe(422);
  });
});
