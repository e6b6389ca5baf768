import { InvalidFieldError } from '../errors.js';
import { describePosition, searchLocations } from '../services/geocode.service.js';

function parseOptionalPosition({ lat, lng }) {
  if ((lat === undefined) !== (lng === undefined)) {
    throw new InvalidFieldError(
      lat === undefined ? 'lat' : 'lng',
      'required',
      'lat and lng must be given together',
    );
  }
  return lat === undefined ? null : { lat, lng };
}

export function registerGeocodeRoutes(app, context) {
  app.get('/geocode', async (request, response) => {
    const position = parseOptionalPosition(request.query);
    response.json({ items: await searchLocations(context, { query: request.query.query, position }) });
  });

  app.get('/geocode/reverse', (request, response) => {
    const { lat, lng } = request.query;
    const result = describePosition(context, { lat, lng });
    response.json({ items: result ? [result] : [] });
  });
}
