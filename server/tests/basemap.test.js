import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { registerBasemapRoutes } from '../dev/basemap.routes.js';
import { createTestContext } from './support/testContext.js';

async function createBasemapClient() {
  const app = express();
  registerBasemapRoutes(app, (await createTestContext()).context);
  return supertest(app);
}

describe('the preview basemap', () => {
  it('serves town names before any import', async () => {
    const client = await createBasemapClient();

    const response = await client.get('/basemap/6/34/22.mvt').responseType('blob');

    expect(response.body.includes('Wien')).toBe(true);
  });

  it('answers 404 for a tile outside the grid', async () => {
    const client = await createBasemapClient();

    const response = await client.get('/basemap/2/4/0.mvt');

    expect(response.status).toBe(404);
  });
});
