import { renderStill } from './cameraStill/still.js';
import { findSampleIncident } from './sample/traffic/incidents.js';
import { ROAD_SECTIONS } from './sample/traffic/roadSections.js';

const STILL_INTERVAL_MS = 60_000;

/** Plays the operator's camera host. */
export function registerCameraStillRoutes(router, { clock }) {
  router.get('/cameras/:id.jpg', async (request, response) => {
    const section = ROAD_SECTIONS.find(({ id }) => id === request.params.id);
    if (!section) {
      response.status(404).end();
      return;
    }
    const time = new Date(Math.floor(clock.now() / STILL_INTERVAL_MS) * STILL_INTERVAL_MS);
    const jpeg = await renderStill({
      cameraId: section.id,
      caption: `${section.roadRef} Blickrichtung ${section.destination}`,
      level: findSampleIncident(section, time)?.kind.level ?? 'free',
      time,
    });
    response
      .set({ 'Cache-Control': 'no-store', 'Last-Modified': time.toUTCString() })
      .type('jpeg')
      .send(jpeg);
  });
}
