export function attachSocketServer() {
  return { close: async () => {} };
}
