import { InvalidFieldError } from '../errors.js';
import { createLayerHandler } from '../middlewares/layerCache.js';
import { getLayerVersion } from '../repositories/spatialTable.repository.js';
import { TRAFFIC_EVENT_TABLE } from '../repositories/trafficEvent.repository.js';
import { TRAFFIC_FLOW_TABLE } from '../repositories/trafficFlow.repository.js';
import {
  getTrafficEvent,
  getTrafficFlow,
  listTrafficEventsAlongRoute,
  listTrafficEventsInBounds,
} from '../services/traffic.service.js';
import { MINUTE_MS } from '../utils/duration.js';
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

/** Events start and end, and flow expires, without a write, so these layers are also renewed every minute. */
function getTrafficVersion({ database, clock }, table) {
  return `${getLayerVersion(database, table)} ${Math.floor(clock.now().getTime() / MINUTE_MS)}`;
}

export function registerTrafficRoutes(app, context) {
  const sendEventLayer = createLayerHandler({
    getVersion: () => getTrafficVersion(context, TRAFFIC_EVENT_TABLE),
    renderJson: ({ bbox }) =>
      JSON.stringify({ items: listTrafficEventsInBounds(context, parseOptionalBounds(bbox)) }),
  });

  app.get('/traffic', async (request, response) => {
    if (request.query.route) {
      response.json({ items: await listTrafficEventsAlongRoute(context, parseRouteEnds(request.query)) });
    } else {
      sendEventLayer(request, response);
    }
  });

  app.get('/traffic/:id', (request, response) => {
    response.json(getTrafficEvent(context, request.params.id));
  });

  app.get(
    '/traffic-flow',
    createLayerHandler({
      getVersion: () => getTrafficVersion(context, TRAFFIC_FLOW_TABLE),
      renderJson: ({ bbox }) => JSON.stringify(getTrafficFlow(context, parseOptionalBounds(bbox))),
    }),
  );
}
