import { InvalidFieldError } from '../errors.js';
import {
  getTrafficEvent,
  getTrafficFlow,
  listTrafficEventsAlongRoute,
  listTrafficEventsInBounds,
} from '../services/traffic.service.js';
import { parseOptionalBounds } from '../utils/optionalBounds.js';

function parseRouteEnds({ route, bbox }) {
  const [fromLat, fromLng, toLat, toLng] = route;
  if (bbox || Math.abs(fromLat) > 90 || Math.abs(toLat) > 90) {
    throw new InvalidFieldError(
      'route',
      'invalid',
      'route must be fromLat,fromLng,toLat,toLng, without bbox',
    );
  }
  return { from: { lat: fromLat, lng: fromLng }, to: { lat: toLat, lng: toLng } };
}

export function registerTrafficRoutes(app, context) {
  app.get('/traffic', async ({ query }, response) => {
    const items = query.route
      ? await listTrafficEventsAlongRoute(context, parseRouteEnds(query))
      : listTrafficEventsInBounds(context, parseOptionalBounds(query.bbox));
    response.json({ items });
  });

  app.get('/traffic/:id', (request, response) => {
    response.json(getTrafficEvent(context, request.params.id));
  });

  app.get('/traffic-flow', (request, response) => {
    response.json(getTrafficFlow(context, parseOptionalBounds(request.query.bbox)));
  });
}
