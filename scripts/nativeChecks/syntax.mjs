import assert from 'node:assert/strict';
import { Language, Parser } from 'web-tree-sitter';
import { listFiles, readText, runProgram } from './projectFiles.mjs';

export function checkKotlinSyntax() {
  runProgram('ktlint', listFiles('android/app/src', ['.kt']));
}

export async function checkSwiftSyntax() {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(await Language.load('node_modules/tree-sitter-wasms/out/tree-sitter-swift.wasm'));
  for (const filePath of listFiles('ios/Wegwart', ['.swift'])) {
    assert.ok(!parser.parse(readText(filePath)).rootNode.hasError, `${filePath} has a syntax error`);
  }
}

export function checkPodfileSyntax() {
  runProgram('ruby', ['-c', 'ios/Podfile']);
}

export function checkXmlSyntax() {
  runProgram('xmllint', [
    '--noout',
    '--nonet',
    ...listFiles('android/app/src', ['.xml']),
    ...listFiles('ios/Wegwart', ['.plist', '.storyboard', '.xcprivacy']),
    ...listFiles('ios/Wegwart.xcodeproj', ['.xcscheme']),
  ]);
}
