const MAX_TILE_ZOOM = 14;

export function registerBasemapRoutes(router, context) {
  router.get('/basemap/:zoom/:x/:y.mvt', async (request, response) => {
    const [zoom, x, y] = ['zoom', 'x', 'y'].map(name => Number(request.params[name]));
    const isInRange = (value, limit) => Number.isInteger(value) && value >= 0 && value < limit;
    if (!isInRange(zoom, MAX_TILE_ZOOM + 1) || !isInRange(x, 2 ** zoom) || !isInRange(y, 2 ** zoom)) {
      response.sendStatus(404);
      return;
    }
    // Loaded on first use, because the outlines take a second that the server's start does not need.
    const { getBasemapTile } = await import('./basemap/tiles.js');
    response.type('application/vnd.mapbox-vector-tile').send(getBasemapTile(context, { zoom, x, y }));
  });
}
