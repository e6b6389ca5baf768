export function registerDepartureRoutes() {}
