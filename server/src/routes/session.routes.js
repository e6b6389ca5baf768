import { createSignInLimiter } from '../middlewares/requestLimits.js';
import { endSession, refreshSession, signIn } from '../services/session.service.js';

export function registerSessionRoutes(app, context) {
  app.post('/auth/login', createSignInLimiter(), async (request, response) => {
    response.json(await signIn(context, request.body));
  });

  app.post('/auth/refresh', (request, response) => {
    response.json(refreshSession(context, request.body.refreshToken));
  });

  app.post('/auth/logout', (request, response) => {
    endSession(context, request.body.refreshToken);
    response.status(204).end();
  });
}
