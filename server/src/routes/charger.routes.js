export function registerChargerRoutes() {}
