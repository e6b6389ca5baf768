import { createMailRequestLimiter } from '../middlewares/accountLimits.js';
import { createRefreshLimiter, createSignInLimiters } from '../middlewares/requestLimits.js';
import {
  confirmPasswordReset,
  confirmSignUp,
  requestPasswordReset,
  requestSignUp,
} from '../services/registration.service.js';
import { endSession, refreshSession, signIn } from '../services/session.service.js';

export function registerSessionRoutes(app, context) {
  const mailRequestLimiter = createMailRequestLimiter();

  app.post('/auth/login', createSignInLimiters(context.config), async (request, response) => {
    response.json(await signIn(context, request.body));
  });

  app.post('/auth/refresh', createRefreshLimiter(context), (request, response) => {
    response.json(refreshSession(context, request.body.refreshToken));
  });

  app.post('/auth/logout', (request, response) => {
    endSession(context, request.body.refreshToken);
    response.status(204).end();
  });

  app.post('/auth/signup', mailRequestLimiter, async (request, response) => {
    await requestSignUp(context, request.body);
    response.status(204).end();
  });

  app.post('/auth/signup/confirm', async (request, response) => {
    response.status(201).json(await confirmSignUp(context, request.body));
  });

  app.post('/auth/password-reset', mailRequestLimiter, async (request, response) => {
    await requestPasswordReset(context, request.body);
    response.status(204).end();
  });

  app.post('/auth/password-reset/confirm', async (request, response) => {
    response.json(await confirmPasswordReset(context, request.body));
  });
}
