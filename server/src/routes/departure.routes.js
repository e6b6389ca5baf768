import { connectToTimetable } from '../services/timetable.service.js';
import { parseInstant } from '../utils/instant.js';

export function registerDepartureRoutes(app, context) {
  app.get('/departures', async (request, response) => {
    const { lat, lng, dateTime } = request.query;
    const instant = dateTime ? parseInstant('dateTime', dateTime) : context.clock.now();
    const runTask = connectToTimetable(context);
    const stations = await runTask?.('findDepartures', {
      position: { lat, lng },
      epochSeconds: Math.floor(instant.getTime() / 1000),
    });
    response.json({ items: stations ?? [], hasTimetable: Boolean(stations) });
  });
}
