export function registerConsoleRoutes() {}
