/** `npm run check:native`: the checks of ios/ and android/ that need neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import { LANGUAGES } from '../src/i18n/languages.ts';
import { checkAutolinking, checkCodegen } from './native/checkModules.mts';
import { checkSyntax } from './native/checkSyntax.mts';
import { checkPermissionTexts, checkXcodeProject } from './native/checkXcodeProject.mts';

const gitArguments = [
  'ls-files',
  '--cached',
  '--others',
  '--exclude-standard',
  'ios',
  'android',
  'assets/tiles',
];
const filePaths = execFileSync('git', gitArguments, { encoding: 'utf8' }).trim().split('\n');

checkSyntax(filePaths);
checkXcodeProject(filePaths);
checkPermissionTexts(LANGUAGES);
checkCodegen();
checkAutolinking();
console.log('The native projects passed the syntax, project file, codegen and autolinking checks.');
