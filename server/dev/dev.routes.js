import { randomInt } from 'node:crypto';
import express from 'express';
import { hashPassword } from '../src/services/password.service.js';
import { registerBasemapRoutes } from './basemap.routes.js';
import { registerCameraStillRoutes } from './cameraStill.routes.js';
import { insertTestAccount, listTestLogins, TEST_PASSWORD } from './sample/accounts.js';

export function createDevRouter(context, { hasSampleData }) {
  const router = express.Router();

  router.get('/accounts', (request, response) => {
    response.json({ items: hasSampleData ? listTestLogins() : [] });
  });

  router.get('/mail', (request, response) => {
    response.json({ items: context.mailer.messages });
  });

  registerBasemapRoutes(router, context);

  if (!hasSampleData) {
    return router;
  }

  registerCameraStillRoutes(router, context);

  // End-to-end tests take a new account each, so that they share no state.
  router.post('/accounts/:role', async (request, response) => {
    const { role } = request.params;
    const memberNumber = String(randomInt(20_000_000, 99_999_999));
    const email = `test-${memberNumber}@wegwart.example`;
    const passwordHash = await hashPassword(TEST_PASSWORD);
    const ids = insertTestAccount(context, { role, email, memberNumber, passwordHash });
    response.status(201).json({ role, email, password: TEST_PASSWORD, memberNumber, ...ids });
  });

  return router;
}
