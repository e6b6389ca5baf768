import { describe, expect, it } from 'vitest';
import { createFileContext } from '../support/sharedServer.js';

const ROUTE = {
  from: { lat: 48.2, lng: 16.37, label: 'Wien' },
  to: { lat: 47.07, lng: 15.44, label: 'Graz' },
  modes: ['car'],
};

const server = await createFileContext();

async function createContextWithRoute() {
  const { headers } = server.createAccount('member');
  const { body: route } = await server.api.post('/me/routes').set(headers).send(ROUTE);
  const listRoutes = async () => (await server.api.get('/me/routes').set(headers)).body.items;
  return { ...server, headers, routePath: `/me/routes/${route.id}`, listRoutes };
}

describe('/me/routes', () => {
  it('names a saved route after its ends', async () => {
    const { listRoutes } = await createContextWithRoute();

    expect(await listRoutes()).toMatchObject([{ ...ROUTE, name: 'Wien → Graz' }]);
  });

  it('saves the same route once', async () => {
    const { api, headers, listRoutes } = await createContextWithRoute();

    await api.post('/me/routes').set(headers).send(ROUTE).expect(201);

    expect(await listRoutes()).toHaveLength(1);
  });

  it('renames a route', async () => {
    const { api, headers, routePath, listRoutes } = await createContextWithRoute();

    await api.patch(routePath).set(headers).send({ name: ' Zur Oma ' });

    expect(await listRoutes()).toMatchObject([{ name: 'Zur Oma' }]);
  });

  it('rejects a blank name', async () => {
    const { api, headers, routePath } = await createContextWithRoute();

    const response = await api.patch(routePath).set(headers).send({ name: '  ' });

    expect(response.body.fields.name.code).toBe('pattern');
  });

  it('deletes a route', async () => {
    const { api, headers, routePath, listRoutes } = await createContextWithRoute();

    await api.delete(routePath).set(headers).expect(204);

    expect(await listRoutes()).toEqual([]);
  });

  it("answers 404 for another user's route", async () => {
    const { api, createAccount, routePath } = await createContextWithRoute();

    const response = await api.delete(routePath).set(createAccount('member').headers);

    expect(response.status).toBe(404);
  });

  it('refuses a 51st route', async () => {
    const { api, headers } = await createContextWithRoute();
    const saveRouteTo = lat =>
      api
        .post('/me/routes')
        .set(headers)
        .send({ ...ROUTE, to: { ...ROUTE.to, lat } });
    await Promise.all(Array.from({ length: 49 }, (unused, index) => saveRouteTo(index)));

    const response = await saveRouteTo(50);

    expect(response.body.code).toBe('saved_route_limit');
  });
});
