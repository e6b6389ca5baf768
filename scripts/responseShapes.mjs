const CONTAINER_TYPES = ['array', 'object'];

function resolveReference(apiDocument, node) {
  if (!node.$ref) {
    return node;
  }
  const [, , section, name] = node.$ref.split('/');
  return resolveReference(apiDocument, apiDocument.components[section][name]);
}

/** Maps each required property of an object schema to `array`, `object` or `any`. */
function getShape(apiDocument, schemaNode) {
  const { allOf = [], required = [], properties = {} } = resolveReference(apiDocument, schemaNode);
  const shape = Object.assign({}, ...allOf.map(part => getShape(apiDocument, part)));
  for (const name of required) {
    const { type, nullable } = resolveReference(apiDocument, properties[name] ?? {});
    shape[name] = CONTAINER_TYPES.includes(type) && !nullable ? type : 'any';
  }
  return shape;
}

/** Returns the shape of the first JSON success response of each operation that the app can call, by route. */
export function listResponseShapes(apiDocument) {
  const shapes = {};
  const appPaths = Object.entries(apiDocument.paths).filter(([path]) => !path.startsWith('/staff'));
  for (const [path, operations] of appPaths) {
    for (const [method, { responses = {} }] of Object.entries(operations)) {
      const response = resolveReference(apiDocument, responses[200] ?? responses[201] ?? {});
      const schema = response.content?.['application/json']?.schema;
      if (schema) {
        shapes[`${method.toUpperCase()} ${path}`] = getShape(apiDocument, schema);
      }
    }
  }
  return shapes;
}
