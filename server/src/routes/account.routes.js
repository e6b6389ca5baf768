import { createPasswordCheckLimiter } from '../middlewares/accountLimits.js';
import { listProducts } from '../repositories/product.repository.js';
import { changePassword, deleteAccount } from '../services/account.service.js';
import { getMembership } from '../services/membership.service.js';
import { changeSubscription, listNewsletters } from '../services/newsletter.service.js';
import { exportPersonalData, getProfile, updateProfile } from '../services/profile.service.js';
import { registerFamilyMemberRoutes } from './familyMember.routes.js';
import { registerVehicleRoutes } from './vehicle.routes.js';

export function registerAccountRoutes(app, context) {
  const passwordCheckLimiter = createPasswordCheckLimiter();

  app.get('/me', (request, response) => {
    response.json(getProfile(context, request.user.id));
  });

  app.patch('/me', (request, response) => {
    response.json(updateProfile(context, request.user.id, request.body));
  });

  app.post('/me/password', passwordCheckLimiter, async (request, response) => {
    await changePassword(context, request.user, request.body);
    response.status(204).end();
  });

  app.get('/me/export', (request, response) => {
    response.json(exportPersonalData(context, request.user.id));
  });

  app.post('/me/delete', passwordCheckLimiter, async (request, response) => {
    await deleteAccount(context, request.user.id, request.body);
    response.status(204).end();
  });

  app.get('/me/products', (request, response) => {
    const { memberNumber } = getMembership(context, request.user.id);
    response.json({ items: listProducts(context.database, memberNumber) });
  });

  app.get('/me/newsletters', (request, response) => {
    response.json({ items: listNewsletters(context, request.user.id) });
  });

  app.patch('/me/newsletters/:id', ({ user, params, body }, response) => {
    response.json(changeSubscription(context, { userId: user.id, topic: params.id, ...body }));
  });

  registerVehicleRoutes(app, context);
  registerFamilyMemberRoutes(app, context);
}
