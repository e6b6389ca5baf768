export function registerCameraRoutes() {}
