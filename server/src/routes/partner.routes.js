import { createLayerHandler } from '../middlewares/layerCache.js';
import { listBranchesInBounds } from '../repositories/partner.repository.js';
import { getLayerVersion } from '../repositories/spatialTable.repository.js';
import { getBranchDetail } from '../services/partner.service.js';
import {
  createPartnerAlert,
  deletePartnerAlert,
  listPartnerAlerts,
  updatePartnerAlert,
} from '../services/partnerAlert.service.js';
import { parseBounds } from '../utils/geometry.js';

export function registerPartnerRoutes(app, context) {
  app.get(
    '/partners',
    createLayerHandler({
      getVersion: () => getLayerVersion(context.database, 'partner_branches'),
      renderJson: ({ bbox }) =>
        JSON.stringify({ items: listBranchesInBounds(context.database, parseBounds(bbox)) }),
    }),
  );

  app.get('/partners/:id', (request, response) => {
    response.json(getBranchDetail(context, request.params.id));
  });

  app.get('/me/partner-alerts', (request, response) => {
    response.json({ items: listPartnerAlerts(context, request.user.id) });
  });

  app.post('/me/partner-alerts', (request, response) => {
    response.status(201).json(createPartnerAlert(context, request.user.id, request.body));
  });

  app.patch('/me/partner-alerts/:id', (request, response) => {
    response.json(
      updatePartnerAlert(context, { userId: request.user.id, alertId: request.params.id }, request.body),
    );
  });

  app.delete('/me/partner-alerts/:id', (request, response) => {
    deletePartnerAlert(context, { userId: request.user.id, alertId: request.params.id });
    response.status(204).end();
  });
}
