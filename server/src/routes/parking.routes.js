import { InvalidFieldError } from '../errors.js';
import { createLayerHandler } from '../middlewares/layerCache.js';
import { getLayerVersion } from '../repositories/spatialTable.repository.js';
import { listZoneCities } from '../repositories/zone.repository.js';
import { getParkingAnswer } from '../services/parking.service.js';
import { getZoneDetail, listZoneJson } from '../services/zone.service.js';

export function registerParkingRoutes(app, context) {
  const getVersion = () => getLayerVersion(context.database, 'zones');

  app.get(
    '/zones',
    createLayerHandler({
      getVersion,
      renderJson: query => `{"items":[${listZoneJson(context, query).join(',')}]}`,
    }),
  );

  app.get(
    '/zone-cities',
    createLayerHandler({
      getVersion,
      renderJson: () => JSON.stringify({ items: listZoneCities(context.database) }),
    }),
  );

  app.get('/zones/:id', (request, response) => {
    response.json(getZoneDetail(context, request.params.id));
  });

  app.get('/parking', (request, response) => {
    const { lat, lng, dateTime, accuracyMeters } = request.query;
    const instant = dateTime === undefined ? context.clock.now() : new Date(dateTime);
    if (!(instant.getFullYear() >= 2000 && instant.getFullYear() < 2100)) {
      throw new InvalidFieldError('dateTime', 'invalid', 'dateTime must be an instant from 2000 to 2099');
    }
    response.json(getParkingAnswer(context, { position: { lat, lng }, instant, accuracyMeters }));
  });
}
