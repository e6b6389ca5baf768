export function registerFuelRoutes() {}
