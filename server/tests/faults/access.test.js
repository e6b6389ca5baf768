import { describe, expect, it } from 'vitest';
import {
  createItem,
  createOwner,
  OPERATIONS,
  prepareRequest,
  sendRequest,
  startPopulatedServer,
} from './operations.js';
import { watchCommits } from './secondConnection.js';

const OWNED_COLLECTION_PATHS = [
  '/abroad',
  '/breakdown',
  '/me/family-members',
  '/me/favourites',
  '/me/partner-alerts',
  '/me/routes',
  '/me/vehicles',
  '/price-reports',
  '/traffic-reports',
];

const server = await startPopulatedServer();
const otherMember = await createOwner(server);

/** The statuses that a guest and a member who is neither the owner nor staff must get. */
function getExpectedRefusals({ path, isPublic, isStaffOnly }) {
  if (isPublic) {
    return {};
  }
  if (isStaffOnly) {
    return { guest: 401, otherMember: 403 };
  }
  const isOwnedItem = path.includes('{id}') && !path.startsWith('/me/newsletters');
  return isOwnedItem ? { guest: 401, otherMember: 404 } : { guest: 401 };
}

describe('access', () => {
  it.each(OPERATIONS)('$method $path serves only whom the contract names', async operation => {
    const request = await prepareRequest(server, operation, await createOwner(server));
    const headersByCaller = { guest: {}, otherMember: otherMember.headers };
    const expectedRefusals = getExpectedRefusals(operation);
    const getDataVersion = watchCommits(server);
    const dataVersion = getDataVersion();

    const refusals = {};
    for (const caller of Object.keys(expectedRefusals)) {
      refusals[caller] = (await sendRequest(server, { ...request, headers: headersByCaller[caller] })).status;
    }

    expect(refusals).toEqual(expectedRefusals);
    expect(getDataVersion()).toBe(dataVersion);
    const response = await sendRequest(server, request);
    expect(response.ok, response.text).toBe(true);
  });

  it.each(OWNED_COLLECTION_PATHS)("leaves another member's item out of %s and the export", async path => {
    const item = await createItem(server, path, await createOwner(server));

    const list = await server.api.get(path).set(otherMember.headers).expect(200);
    const dataExport = await server.api.get('/me/export').set(otherMember.headers).expect(200);

    expect(list.text + dataExport.text).not.toContain(item.id);
  });

  it.each(['/STAFF/config', '/staff/config/', '//staff/config', '/%73taff/config'])(
    'refuses a member the path spelling %s',
    async path => {
      const response = await fetch(server.baseUrl + path, { headers: otherMember.headers });

      expect([403, 404]).toContain(response.status);
    },
  );
});
