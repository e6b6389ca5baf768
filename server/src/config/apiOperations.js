import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { loadApiDocument } from './apiDocument.js';

const apiDocument = loadApiDocument();
const { components } = apiDocument;

const AJV_OPTIONS = { strict: false, allErrors: true, useDefaults: true };
// Parameters arrive as text and are converted to their types. A body must have the right types already.
// With strictNumbers, a parameter converted to Infinity would skip its range check.
const parameterAjv = addFormats(new Ajv({ ...AJV_OPTIONS, coerceTypes: true }));
const bodyAjv = addFormats(new Ajv({ ...AJV_OPTIONS, strictNumbers: true }));

function resolveReference(definition) {
  if (!definition?.$ref) {
    return definition;
  }
  const [, , section, name] = definition.$ref.split('/');
  return components[section][name];
}

function createLocationSchema(parameters, location) {
  const getName = ({ name }) => (location === 'header' ? name.toLowerCase() : name);
  const members = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    additionalProperties: location === 'header',
    required: members.filter(parameter => parameter.required).map(getName),
    properties: Object.fromEntries(members.map(member => [getName(member), resolveReference(member.schema)])),
  };
}

function compileSchemas(ajv, properties) {
  return ajv.compile({ type: 'object', required: Object.keys(properties), properties, components });
}

function compileOperation(pathItem, definition) {
  const parameters = [...(pathItem.parameters ?? []), ...(definition.parameters ?? [])].map(resolveReference);
  const [bodyType, bodyContent] =
    Object.entries(resolveReference(definition.requestBody)?.content ?? {})[0] ?? [];
  return {
    listParameterNames: parameters.filter(({ explode }) => explode === false).map(({ name }) => name),
    validateParameters: compileSchemas(parameterAjv, {
      params: createLocationSchema(parameters, 'path'),
      query: createLocationSchema(parameters, 'query'),
      headers: createLocationSchema(parameters, 'header'),
    }),
    bodyType,
    validateBody: bodyType && compileSchemas(bodyAjv, { body: bodyContent.schema }),
  };
}

function createApiPath([template, { parameters, ...definitions }]) {
  const operations = new Map();
  return {
    template,
    pattern: new RegExp(`^${template.replaceAll(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    /** Compiles on first use, which keeps the start quick. Returns undefined for an undocumented `method`. */
    findOperation(method) {
      if (!operations.has(method)) {
        const definition = definitions[method.toLowerCase()];
        operations.set(method, definition && compileOperation({ parameters }, definition));
      }
      return operations.get(method);
    },
  };
}

const hasPathParameters = ({ template }) => template.includes('{');
const apiPaths = Object.entries(apiDocument.paths).map(createApiPath);
const parameterizedPaths = apiPaths.filter(hasPathParameters);
const literalPaths = new Map(
  apiPaths.filter(apiPath => !hasPathParameters(apiPath)).map(apiPath => [apiPath.template, apiPath]),
);

/** The path of the OpenAPI document that matches `requestPath`, or undefined. A literal path takes precedence. */
export function findApiPath(requestPath) {
  return literalPaths.get(requestPath) ?? parameterizedPaths.find(({ pattern }) => pattern.test(requestPath));
}
