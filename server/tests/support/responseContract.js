import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { loadApiDocument } from '../../src/config/apiDocument.js';

export const apiDocument = loadApiDocument();

const ajv = addFormats(new Ajv({ strict: false })).addSchema(apiDocument, 'api');

const escapePointerSegment = segment => encodeURIComponent(segment.replaceAll('/', '~1'));

function findPathTemplate(requestPath) {
  if (requestPath in apiDocument.paths) {
    return requestPath;
  }
  return Object.keys(apiDocument.paths).find(template =>
    new RegExp(`^${template.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(requestPath),
  );
}

/** Throws when a JSON response of a documented operation departs from openapi.yaml. */
export function checkResponseContract({ req: request, status, type, body }) {
  const method = request.method.toLowerCase();
  const template = findPathTemplate(request.path.split('?')[0]);
  const responses = apiDocument.paths[template]?.[method]?.responses;
  if (!responses || type !== 'application/json' || method === 'head') {
    return;
  }

  const statusKey = status >= 400 && !responses[status] ? 'default' : status;
  if (!responses[statusKey]) {
    throw new Error(`${method} ${template} does not document status ${status}`);
  }
  const pointer =
    responses[statusKey].$ref ?? `#/paths/${escapePointerSegment(template)}/${method}/responses/${statusKey}`;
  const validateBody = ajv.getSchema(`api${pointer}/content/application~1json/schema`);
  if (!validateBody(body)) {
    throw new Error(`${method} ${template} ${status}: ${ajv.errorsText(validateBody.errors)}`);
  }
}
