export function registerFavouriteRoutes() {}
