// Checks android/ and ios/ without an SDK. Needs ktlint, ruby and xmllint on PATH. Nothing here compiles or type-checks.
import path from 'node:path';
import { checkAutolinking, checkKotlinModules, checkObjectiveCModules } from './nativeChecks/modules.mjs';
import {
  checkKotlinSyntax,
  checkPodfileSyntax,
  checkSwiftSyntax,
  checkXmlSyntax,
} from './nativeChecks/syntax.mjs';
import { checkUsageDescriptions, checkXcodeProject } from './nativeChecks/xcodeProject.mjs';

const CHECKS = {
  'Kotlin syntax and style': checkKotlinSyntax,
  'Swift syntax': checkSwiftSyntax,
  'Podfile syntax': checkPodfileSyntax,
  'XML and property list syntax': checkXmlSyntax,
  'Kotlin modules implement the generated specs': checkKotlinModules,
  'Objective-C++ modules implement the generated specs': checkObjectiveCModules,
  'Autolinking finds both projects': checkAutolinking,
  'Xcode project references and build phases': checkXcodeProject,
  'Permission texts in German and English': checkUsageDescriptions,
};

process.chdir(path.dirname(import.meta.dirname));
for (const [title, runCheck] of Object.entries(CHECKS)) {
  try {
    await runCheck();
    console.log(`ok      ${title}`);
  } catch (error) {
    console.error(`FAILED  ${title}\n${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}
