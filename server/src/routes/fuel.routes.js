import { createLayerHandler } from '../middlewares/layerCache.js';
import { getStationDetail, listStationsInBounds } from '../services/fuel.service.js';
import { getFuelDetour } from '../services/fuelDetour.service.js';
import { listCheapestStations } from '../services/fuelRanking.service.js';
import { getFuelSnapshot } from '../services/fuelSnapshot.service.js';
import { parseBounds } from '../utils/geometry.js';

export function registerFuelRoutes(app, context) {
  app.get(
    '/fuel',
    createLayerHandler({
      getVersion: () => getFuelSnapshot(context),
      renderJson: ({ bbox, fuel: fuelType }) =>
        JSON.stringify({ items: listStationsInBounds(context, { bounds: parseBounds(bbox), fuelType }) }),
    }),
  );

  app.get('/fuel/cheapest', (request, response) => {
    const { lat, lng, fuel: fuelType } = request.query;
    response.json({ items: listCheapestStations(context, { lat, lng, fuelType }) });
  });

  app.get('/fuel/:id', (request, response) => {
    response.json(getStationDetail(context, request.params.id));
  });

  app.get('/fuel/:id/detour', async (request, response) => {
    const { lat, lng, fuel: fuelType, litresPerFill, litresPer100Km } = request.query;
    const trip = { stationId: request.params.id, position: { lat, lng }, fuelType };
    response.json(await getFuelDetour(context, { ...trip, litresPerFill, litresPer100Km }));
  });
}
