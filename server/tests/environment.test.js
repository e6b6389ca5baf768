import { expect, it } from 'vitest';
import { loadServerConfig } from '../src/config/environment.js';

const TOKEN_SIGNING_SECRET = 'x'.repeat(32);

it('requires a signing secret', () => {
  expect(() => loadServerConfig({})).toThrow('TOKEN_SIGNING_SECRET is a required field');
});

it('rejects a signing secret under 32 characters', () => {
  expect(() => loadServerConfig({ TOKEN_SIGNING_SECRET: 'short' })).toThrow('at least 32 characters');
});

it('names a setting that is not a number', () => {
  expect(() => loadServerConfig({ TOKEN_SIGNING_SECRET, PORT: 'http' })).toThrow('PORT must be a number');
});

it('treats an empty setting as unset', () => {
  expect(loadServerConfig({ TOKEN_SIGNING_SECRET, PORT: '' }).port).toBe(3000);
});
