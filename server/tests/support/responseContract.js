import Ajv from 'ajv';
import addFormats from 'ajv-formats';

const escapePointerSegment = segment => encodeURIComponent(segment.replaceAll('/', '~1'));

function findPathTemplate(apiDocument, requestPath) {
  if (requestPath in apiDocument.paths) {
    return requestPath;
  }
  return Object.keys(apiDocument.paths).find(template =>
    new RegExp(`^${template.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(requestPath),
  );
}

/** Returns a function that throws when the JSON response of a documented operation departs from `apiDocument`. */
export function createResponseChecker(apiDocument) {
  const ajv = addFormats(new Ajv({ strict: false, validateSchema: false })).addSchema(apiDocument, 'api');

  return ({ method, url, status, body }) => {
    const verb = method.toLowerCase();
    const template = findPathTemplate(apiDocument, url.split('?')[0]);
    const responses = apiDocument.paths[template]?.[verb]?.responses;
    if (!responses) {
      return;
    }

    const statusKey = status >= 400 && !responses[status] ? 'default' : status;
    if (!responses[statusKey]) {
      throw new Error(`${method} ${template} does not document status ${status}`);
    }
    const pointer =
      responses[statusKey].$ref ?? `#/paths/${escapePointerSegment(template)}/${verb}/responses/${statusKey}`;
    const validateBody = ajv.getSchema(`api${pointer}/content/application~1json/schema`);
    if (!validateBody(body)) {
      throw new Error(`${method} ${template} ${status}: ${ajv.errorsText(validateBody.errors)}`);
    }
  };
}
