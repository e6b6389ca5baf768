export function registerTrafficReportRoutes() {}
