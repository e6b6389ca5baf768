export function registerOverviewRoutes() {}
