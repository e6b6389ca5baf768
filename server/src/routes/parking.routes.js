export function registerParkingRoutes() {}
