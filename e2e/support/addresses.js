const basePort = Number(process.env.E2E_PORT ?? 3900);

const API_PORT = basePort;
const PREVIEW_PORT = basePort + 1;

module.exports = {
  API_PORT,
  PREVIEW_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
};
