import assert from 'node:assert/strict';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { listFiles, readText } from './projectFiles.mjs';

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

function listBuildPhaseFiles(objects, phaseType) {
  const phase = Object.values(objects).find(object => object.isa === phaseType);
  return phase.files
    .map(buildFileId => objects[objects[buildFileId].fileRef])
    .flatMap(reference => reference.children?.map(childId => objects[childId]) ?? [reference])
    .map(reference => path.join('ios', reference.path))
    .sort();
}

export function checkXcodeProject() {
  const projectText = readText('ios/Wegwart.xcodeproj/project.pbxproj');
  const { objects } = parseProject(projectText);

  for (const objectId of projectText.match(OBJECT_ID_PATTERN)) {
    assert.ok(objectId in objects, `project.pbxproj refers to the undefined object ${objectId}`);
  }
  assert.deepEqual(
    listBuildPhaseFiles(objects, 'PBXSourcesBuildPhase'),
    listFiles('ios/Wegwart', ['.swift', '.mm']).sort(),
  );
  assert.deepEqual(
    listBuildPhaseFiles(objects, 'PBXResourcesBuildPhase'),
    listFiles('ios/Wegwart', ['.storyboard', '.strings', '.xcassets', '.xcprivacy']).sort(),
  );
}

export function checkUsageDescriptions() {
  const listKeys = (text, pattern) => [...text.matchAll(pattern)].map(([, key]) => key).sort();
  const infoPlist = readText('ios/Wegwart/Info.plist');
  const expectedKeys = listKeys(infoPlist, /<key>(\w+UsageDescription)<\/key>/g);

  assert.deepEqual(listKeys(infoPlist, /<key>(\w+UsageDescription)<\/key>\s*<string>[^<]/g), expectedKeys);
  for (const language of ['de', 'en']) {
    const strings = readText(`ios/Wegwart/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listKeys(strings, /^"(\w+)" = ".+";$/gm), expectedKeys);
  }
}
