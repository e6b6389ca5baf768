export function registerAbroadRoutes() {}
