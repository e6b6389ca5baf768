export function registerBasemapRoutes() {}
