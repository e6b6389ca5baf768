import { describePosition, searchLocations } from '../services/geocode.service.js';
import { parseOptionalPosition } from '../utils/optionalPosition.js';

export function registerGeocodeRoutes(app, context) {
  app.get('/geocode', async (request, response) => {
    const { lat, lng } = parseOptionalPosition(request.query);
    const position = lat === null ? null : { lat, lng };
    response.json({ items: await searchLocations(context, { query: request.query.query, position }) });
  });

  app.get('/geocode/reverse', (request, response) => {
    const { lat, lng } = request.query;
    const result = describePosition(context, { lat, lng });
    response.json({ items: result ? [result] : [] });
  });
}
