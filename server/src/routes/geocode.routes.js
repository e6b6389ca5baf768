export function registerGeocodeRoutes() {}
