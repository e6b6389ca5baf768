import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import express from 'express';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { registerConsoleRoutes } from '../src/routes/console.routes.js';

const BUILT_FILES = { 'index.html': '<title>Console</title>', 'assets/index-1a2b.js': 'export {};' };

function createConsoleClient(files) {
  const buildDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wegwart-console-'));
  onTestFinished(() => fs.rmSync(buildDirectory, { recursive: true }));
  fs.mkdirSync(path.join(buildDirectory, 'assets'));
  Object.entries(files).forEach(([name, content]) =>
    fs.writeFileSync(path.join(buildDirectory, name), content),
  );
  const app = express();
  registerConsoleRoutes(app, buildDirectory);
  return supertest(app);
}

it.each(['/console', '/console/', '/console/dispatch/42'])('answers %s with the page', async url => {
  const response = await createConsoleClient(BUILT_FILES).get(url).redirects(1);

  expect(response.text).toBe('<title>Console</title>');
});

it('allows only scripts and styles of its own origin', async () => {
  const response = await createConsoleClient(BUILT_FILES).get('/console/');

  expect(response.headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "style-src 'self'"]),
  );
});

it('lets browsers cache an asset for good', async () => {
  const response = await createConsoleClient(BUILT_FILES).get('/console/assets/index-1a2b.js');

  expect(response.headers['cache-control']).toContain('immutable');
});

it('answers 404 for the asset of an earlier build', async () => {
  const response = await createConsoleClient(BUILT_FILES).get('/console/assets/index-0000.js');

  expect(response.status).toBe(404);
});

it('names the build command when the console is not built', async () => {
  const response = await createConsoleClient({}).get('/console/');

  expect(response.status).toBe(503);
  expect(response.text).toContain('npm run build:console');
});
