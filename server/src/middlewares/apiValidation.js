import { promisify } from 'node:util';
import express from 'express';
import { findApiPath } from '../config/apiOperations.js';
import { HttpError, InvalidFieldError, NotFoundError } from '../errors.js';
import { readMultipartBody } from './multipartBody.js';

const MAX_JSON_BODY_SIZE = '64kb';
const MAX_REPORTED_ERROR_COUNT = 20;

// Text that was cut inside an emoji ends in a lone surrogate, which SQLite would store as invalid UTF-8.
const repairText = (key, value) => (typeof value === 'string' ? value.toWellFormed() : value);

const BODY_READERS = {
  'application/json': promisify(express.json({ limit: MAX_JSON_BODY_SIZE, reviver: repairText })),
  'multipart/form-data': readMultipartBody,
};

function describeSchemaError({ instancePath, keyword, params, message }) {
  const propertyName = params.missingProperty ?? params.additionalProperty;
  const path = propertyName === undefined ? instancePath : `${instancePath}/${propertyName}`;
  const [, location, fieldName = location] = path.split('/');
  return { fieldName, code: keyword, message, text: `request${path} ${message}` };
}

function requireValid(validate, data) {
  if (validate(data)) {
    return;
  }
  const errors = validate.errors.slice(0, MAX_REPORTED_ERROR_COUNT).map(describeSchemaError);
  const fields = Object.fromEntries(
    errors.map(({ fieldName, code, message }) => [fieldName, { code, message }]),
  );
  throw new HttpError(422, 'invalid_input', errors.map(error => error.text).join(', '), fields);
}

function parsePathParameters(requestPath, { pattern }) {
  const parameters = { ...pattern.exec(requestPath).groups };
  for (const name of Object.keys(parameters)) {
    try {
      parameters[name] = decodeURIComponent(parameters[name]);
    } catch {
      throw new InvalidFieldError(name, 'invalid', `Path parameter ${name} has invalid percent-encoding`);
    }
  }
  return parameters;
}

function parseQuery(request, { listParameterNames }) {
  const query = { ...request.query };
  for (const name of listParameterNames) {
    if (typeof query[name] === 'string') {
      query[name] = query[name].split(',');
    }
  }
  return query;
}

async function readValidBody(request, response, { bodyType, validateBody }) {
  const hasContent = request.headers['content-length'] !== '0' && request.is('*/*') !== null;
  if (hasContent && !request.is(bodyType)) {
    throw new HttpError(415, 'unsupported_media_type', `Content-Type must be ${bodyType}`);
  }
  if (hasContent) {
    await BODY_READERS[bodyType](request, response);
  }
  requireValid(validateBody, { body: request.body });
}

/**
 * Rejects every request that the OpenAPI document does not describe. It reads the body of an operation that has
 * one, and gives query parameters their types and defaults.
 */
export function validateApiRequest(request, response, next) {
  const { method, path, headers } = request;
  const apiPath = findApiPath(path);
  if (!apiPath) {
    throw new NotFoundError('The API has no such path');
  }
  const operation = apiPath.findOperation(method);
  if (!operation) {
    throw new HttpError(405, 'method_not_allowed', `${apiPath.template} does not allow ${method}`);
  }

  const query = parseQuery(request, operation);
  requireValid(operation.validateParameters, { params: parsePathParameters(path, apiPath), query, headers });
  // Express 5 parses the URL again at every read of `request.query`.
  Object.defineProperty(request, 'query', { value: query });

  if (operation.bodyType) {
    readValidBody(request, response, operation).then(() => next(), next);
  } else {
    next();
  }
}
