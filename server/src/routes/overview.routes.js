import { getOverview } from '../services/overview.service.js';

export function registerOverviewRoutes(app, context) {
  app.get('/overview', (request, response) => {
    const { lat, lng, fuel = 'diesel' } = request.query;
    response.json(getOverview(context, { position: { lat, lng }, fuelType: fuel }));
  });
}
