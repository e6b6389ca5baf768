import fs from 'node:fs';
import path from 'node:path';

const MANIFEST_FILE_NAME = 'current.json';
const BUILD_PREFIX = 'build-';
const VERSION_PREFIX = 'version-';
const ABANDONED_BUILD_AGE_MS = 24 * 3_600_000;

const getRootDirectory = config => path.join(config.dataDirectory, 'streets');

/** Returns `{ version, directory, source, hasGraph, counts }` of the published street data, or null. */
export function readStreetManifest(config) {
  const manifestPath = path.join(getRootDirectory(config), MANIFEST_FILE_NAME);
  if (!fs.existsSync(manifestPath)) {
    return null;
  }
  const manifest = JSON.parse(fs.readFileSync(manifestPath, 'utf8'));
  return { ...manifest, directory: path.join(getRootDirectory(config), manifest.version) };
}

/** Copies the published version, if any, from one data directory to another. A running import is left out. */
export function copyPublishedStreetData(sourceDirectory, targetDirectory) {
  const manifest = readStreetManifest({ dataDirectory: sourceDirectory });
  if (manifest) {
    const { directory, ...storedFields } = manifest;
    const rootDirectory = getRootDirectory({ dataDirectory: targetDirectory });
    fs.cpSync(directory, path.join(rootDirectory, manifest.version), { recursive: true });
    fs.writeFileSync(path.join(rootDirectory, MANIFEST_FILE_NAME), JSON.stringify(storedFields));
  }
}

export function createBuildDirectory(config) {
  fs.mkdirSync(getRootDirectory(config), { recursive: true });
  return fs.mkdtempSync(path.join(getRootDirectory(config), BUILD_PREFIX));
}

function removeUnusedDirectories(rootDirectory, usedVersions) {
  for (const name of fs.readdirSync(rootDirectory)) {
    const directory = path.join(rootDirectory, name);
    const isOldVersion = name.startsWith(VERSION_PREFIX) && !usedVersions.includes(name);
    const isAbandonedBuild =
      name.startsWith(BUILD_PREFIX) && Date.now() - fs.statSync(directory).mtimeMs > ABANDONED_BUILD_AGE_MS;
    if (isOldVersion || isAbandonedBuild) {
      fs.rmSync(directory, { recursive: true, force: true });
    }
  }
}

/** Switches to `buildDirectory` with one rename. The previous version stays for requests that still read it. */
export function publishStreetData(config, buildDirectory, { source, hasGraph, counts }) {
  const rootDirectory = getRootDirectory(config);
  const previousVersion = readStreetManifest(config)?.version;
  const version = path.basename(buildDirectory).replace(BUILD_PREFIX, VERSION_PREFIX);
  const manifest = JSON.stringify({ version, source, hasGraph, counts });
  fs.writeFileSync(path.join(buildDirectory, MANIFEST_FILE_NAME), manifest, { flush: true });
  fs.renameSync(buildDirectory, path.join(rootDirectory, version));
  fs.renameSync(
    path.join(rootDirectory, version, MANIFEST_FILE_NAME),
    path.join(rootDirectory, MANIFEST_FILE_NAME),
  );
  removeUnusedDirectories(rootDirectory, [version, previousVersion]);
}

/**
 * Returns a function from a context to `openResource(manifest)` for the published street data, or to null without
 * any. The resource is opened once per context and version, so a running server follows an import.
 */
export function createStreetResourceCache(openResource, closeResource = () => {}) {
  const entries = new WeakMap();

  return context => {
    const manifest = readStreetManifest(context.config);
    if (!manifest) {
      return null;
    }
    const entry = entries.get(context);
    if (entry?.version !== manifest.version) {
      entries.set(context, { version: manifest.version, resource: openResource(manifest) });
      if (entry) {
        closeResource(entry.resource);
      } else {
        context.events.once('close', () => closeResource(entries.get(context).resource));
      }
    }
    return entries.get(context).resource;
  };
}
