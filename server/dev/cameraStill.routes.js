export function registerCameraStillRoutes() {}
