export function registerPriceReportRoutes() {}
