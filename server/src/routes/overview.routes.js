import { getCarRouteInfo } from '../services/carRouteInfo.service.js';
import { getOverview } from '../services/overview.service.js';
import { parseTripQuery } from '../utils/tripQuery.js';

const DEFAULT_FUEL_TYPE = 'diesel';

export function registerOverviewRoutes(app, context) {
  app.get('/overview', (request, response) => {
    const { lat, lng, fuel = DEFAULT_FUEL_TYPE } = request.query;
    response.json(getOverview(context, { position: { lat, lng }, fuelType: fuel }));
  });

  app.get('/car-route-info', async ({ query }, response) => {
    const trip = parseTripQuery(query, context.clock);
    response.json(await getCarRouteInfo(context, { ...trip, fuelType: query.fuel ?? DEFAULT_FUEL_TYPE }));
  });
}
