export function registerCaseRoutes() {
  return {};
}
