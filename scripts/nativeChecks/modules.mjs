import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { listFiles, readText, runProgram } from './projectFiles.mjs';

const CODEGEN_DIRECTORY = '.cache/codegen';
const KOTLIN_TYPES = { void: 'Unit', boolean: 'Boolean', double: 'Double' };

function readCodegenConfig() {
  return JSON.parse(readText('package.json')).codegenConfig;
}

/** Runs the two scripts that the Gradle plugin runs, and returns the output directory. */
function generateSpecs(platform) {
  const config = readCodegenConfig();
  const outputDirectory = path.join(CODEGEN_DIRECTORY, platform);
  const schemaPath = path.join(outputDirectory, 'schema.json');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  runProgram(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    config.jsSrcsDir,
  ]);
  runProgram(process.execPath, [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    `--platform=${platform}`,
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${config.name}`,
    `--libraryType=${config.type}`,
    `--javaPackageName=${config.android.javaPackageName}`,
  ]);
  return outputDirectory;
}

function findSource(directory, extension, declaration) {
  const source = listFiles(directory, [extension])
    .map(readText)
    .find(text => text.includes(declaration));
  assert.ok(source, `No ${extension} file in ${directory} contains "${declaration}"`);
  return source;
}

function assertSignatures(source, signatures, specName) {
  const normalizeCode = code => code.replace(/\s/g, '').replaceAll(',)', ')');
  assert.ok(signatures.length > 0, `Codegen produced no methods for ${specName}`);
  for (const signature of signatures) {
    assert.ok(
      normalizeCode(source).includes(normalizeCode(signature)),
      `${specName} is missing: ${signature}`,
    );
  }
}

function toKotlinSignature([, returnType, methodName, parameterList]) {
  const toKotlinType = javaType => KOTLIN_TYPES[javaType] ?? javaType;
  const parameters = [...parameterList.matchAll(/(\w+) (\w+)/g)].map(
    ([, type, name]) => `${name}: ${toKotlinType(type)}`,
  );
  const ending = returnType === 'void' ? '{' : `: ${toKotlinType(returnType)}`;
  return `override fun ${methodName}(${parameters.join(', ')})${ending}`;
}

export function checkKotlinModules() {
  const packageSource = findSource('android/app/src', '.kt', 'BaseReactPackage()');
  const specPaths = listFiles(generateSpecs('android'), ['.java']);
  assert.ok(specPaths.length > 0, 'Codegen produced no Java spec');
  for (const specPath of specPaths) {
    const specName = path.basename(specPath, '.java');
    const methods = [...readText(specPath).matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)];
    assertSignatures(
      findSource('android/app/src', '.kt', `: ${specName}(`),
      methods.map(toKotlinSignature),
      specName,
    );
    assert.ok(packageSource.includes(`${specName}.NAME ->`), `The React package does not create ${specName}`);
  }
}

export function checkObjectiveCModules() {
  const config = readCodegenConfig();
  const header = readText(path.join(generateSpecs('ios'), config.name, `${config.name}.h`));
  const protocols = [...header.matchAll(/@protocol (\w+)Spec <.*>([^@]*)@end/g)];
  assert.ok(protocols.length > 0, 'Codegen produced no Objective-C protocol');
  for (const [, moduleName, protocolBody] of protocols) {
    const source = findSource(
      'ios/Wegwart',
      '.mm',
      `@implementation ${config.ios.modulesProvider[moduleName]}`,
    );
    const methods = protocolBody.match(/- \([^;]*/g).map(declaration => `${declaration} {`);
    const registration = [`return @"${moduleName}";`, `facebook::react::${moduleName}SpecJSI>(params)`];
    assertSignatures(source, [...methods, ...registration], moduleName);
  }
}

export function checkAutolinking() {
  const { project } = JSON.parse(
    runProgram(process.execPath, ['node_modules/react-native/cli.js', 'config']),
  );
  assert.equal(project.android.applicationId, 'at.wegwart.app');
  assert.equal(project.ios.xcodeProject.name.split('.')[0], 'Wegwart');
}
