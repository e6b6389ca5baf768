/** Logs the route pattern, never the URL, headers or body: those hold tokens and positions. */
export function createRequestLog(logger) {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTimeMs),
      };
      logger.info(entry, 'request');
    });
    next();
  };
}
