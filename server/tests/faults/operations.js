import { afterAll } from 'vitest';
import { loadApiDocument } from '../../src/config/apiDocument.js';
import { startTestServer } from '../support/testContext.js';
import { createPhoto } from '../support/trafficReport.js';
import { importAllFiles } from './importFiles.js';
import { VALID_BODIES, VALID_QUERY_VALUES } from './validBodies.js';

const apiDocument = loadApiDocument();
const photo = await createPhoto();

const resolveParameter = parameter =>
  parameter.$ref ? apiDocument.components.parameters[parameter.$ref.split('/').at(-1)] : parameter;

/** Every operation of the OpenAPI file. */
export const OPERATIONS = Object.entries(apiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem)
    .filter(([, operation]) => operation.operationId)
    .map(([method, { operationId, security, requestBody, parameters = [] }]) => ({
      operationId,
      method,
      path,
      isPublic: security?.length === 0,
      isStaffOnly: path.startsWith('/staff/'),
      hasBody: Boolean(requestBody),
      isMultipart: Boolean(requestBody?.content?.['multipart/form-data']),
      queryNames: [...(pathItem.parameters ?? []), ...parameters]
        .map(resolveParameter)
        .filter(parameter => parameter.in === 'query')
        .map(parameter => parameter.name),
    })),
);

const IMPORTED_IDS = {
  '/chargers': 'c1',
  '/fuel': 'feed-1',
  '/garages': 'g1',
  '/me/newsletters': 'club',
  '/partners': 'p1',
  '/traffic': 'e1',
  '/zones': 'district',
};

/** A server for one test file, with data of every import kind and a `staff` account. */
export async function startPopulatedServer(options) {
  const environment = { TRUSTED_PROXY_COUNT: '1', RATE_LIMIT_PER_MINUTE: '1000000' };
  const server = await startTestServer({ environment, ...options });
  afterAll(server.close);
  await importAllFiles(server);
  let addressCount = 0;
  function createAddressHeader() {
    addressCount += 1;
    return { 'X-Forwarded-For': `2001:db8:${addressCount.toString(16)}::1` };
  }
  return { ...server, staff: { ...server.createAccount('staff') }, createAddressHeader };
}

/** A member with every right. Its `headers` are fixed, so reading them writes no session. */
export async function createOwner(server) {
  const owner = { ...server.createAccount('travelMember') };
  await server.api.put('/me/reporter').set(owner.headers).expect(200);
  return owner;
}

export const formatPath = ({ operation, pathValues }) =>
  operation.path.replaceAll(/\{(\w+)\}/g, (match, name) => pathValues[name]);

/** Returns the supertest request for the result of `prepareRequest`. */
export function sendRequest(server, { operation, pathValues, query, headers, body }) {
  const path = formatPath({ operation, pathValues });
  const request = server.api[operation.method](path).query(query).set(headers);
  return operation.isMultipart ? request.field(body).attach('photo', photo, 'photo.jpg') : request.send(body);
}

/** Creates an item of `owner` through the POST operation of `collectionPath`, and returns the response body. */
export async function createItem(server, collectionPath, owner) {
  const operation = OPERATIONS.find(({ method, path }) => method === 'post' && path === collectionPath);
  const { body } = await sendRequest(server, await prepareRequest(server, operation, owner)).expect(201);
  return body;
}

async function getPathValues(server, path, owner) {
  if (path.includes('{productId}')) {
    const { products } = await createItem(server, '/staff/members/{id}/products', owner);
    return { id: owner.memberNumber, productId: products[0].id };
  }
  if (path.includes('{familyMemberId}')) {
    const familyMember = await createItem(server, '/me/family-members', owner);
    return { id: owner.memberNumber, familyMemberId: familyMember.id };
  }
  if (path.startsWith('/staff/members/')) {
    return { id: owner.memberNumber };
  }
  if (!path.includes('{id}')) {
    return {};
  }
  const collectionPath = path.split('/{id}')[0].replace('/staff', '');
  return { id: IMPORTED_IDS[collectionPath] ?? (await createItem(server, collectionPath, owner)).id };
}

/** Creates what `operation` acts on, as data of `owner`, and returns a request that succeeds. */
export async function prepareRequest(server, operation, owner) {
  const { operationId, path, queryNames, isPublic, isStaffOnly } = operation;
  const validBody = VALID_BODIES[operationId];
  const account = isStaffOnly ? server.staff : owner;
  return {
    operation,
    pathValues: await getPathValues(server, path, owner),
    query: Object.fromEntries(queryNames.map(name => [name, VALID_QUERY_VALUES[name]])),
    headers: { ...server.createAddressHeader(), ...(!isPublic && account.headers) },
    body: typeof validBody === 'function' ? await validBody({ server, owner }) : validBody,
  };
}
