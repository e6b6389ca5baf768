export function registerPartnerRoutes() {}
