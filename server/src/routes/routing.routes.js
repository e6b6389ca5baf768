export function registerRoutingRoutes() {}
