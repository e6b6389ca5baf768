export function registerBreakdownRoutes() {}
