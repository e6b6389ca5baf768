import { isPlainObject } from '@reduxjs/toolkit';
import SHAPE_BY_ROUTE from './responseShapes.json';

const TYPE_CHECKS = { array: Array.isArray, object: isPlainObject, any: value => value !== undefined };

// The file keeps the order of the OpenAPI document, in which literal paths precede those with a parameter.
const ROUTE_SHAPES = Object.entries(SHAPE_BY_ROUTE).map(([route, shape]) => ({
  pattern: new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`),
  shape,
}));

/** True when `body` has the top-level properties that the OpenAPI file requires of the response to `method` `url`. */
export function hasExpectedShape({ method, url }, body) {
  const route = `${method.toUpperCase()} ${url}`;
  const shape = ROUTE_SHAPES.find(({ pattern }) => pattern.test(route))?.shape ?? {};
  return Object.entries(shape).every(([name, type]) => TYPE_CHECKS[type](body[name]));
}
