export function registerTrafficRoutes() {}
