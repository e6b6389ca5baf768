// OWASP's headers for a JSON API. Helmet's other headers apply to pages, so only the console sends them.
const API_SECURITY_HEADERS = new Map([
  // Without it, the HTTP cache of iOS may reuse a response without revalidating it.
  ['Cache-Control', 'no-cache'],
  ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
  ['Strict-Transport-Security', 'max-age=31536000; includeSubDomains'],
  ['X-Content-Type-Options', 'nosniff'],
]);

export function setApiSecurityHeaders(request, response, next) {
  response.setHeaders(API_SECURITY_HEADERS);
  next();
}
