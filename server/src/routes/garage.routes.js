export function registerGarageRoutes() {}
