import type { Config } from '@react-native-community/cli-types';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const IOS_SPEC_PATH = 'build/generated/ios/ReactCodegen/VestigeSpecs/VestigeSpecs.h';
const ANDROID_SPEC_PATH =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeBillingSpec.java';

function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...cliArguments], { encoding: 'utf8' });
}

/** Compares without white space, so that line breaks in a signature do not matter. */
function checkDeclarations(declarations: string[], sourcePaths: string[]): void {
  assert(declarations.length > 0, `codegen declared nothing for ${sourcePaths.join(', ')}`);
  const source = sourcePaths.map(sourcePath => readFileSync(sourcePath, 'utf8').replace(/\s/g, '')).join('');
  for (const declaration of declarations) {
    assert(source.includes(declaration.replace(/\s/g, '')), `${sourcePaths.join(', ')} lacks ${declaration}`);
  }
}

/** Runs codegen, and looks for each generated method in the modules' sources. */
export function checkCodegen(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'vestige-codegen-'));
  try {
    runReactNativeCli('codegen', '--platform', 'all', '--outputPath', outputDirectory);
    const iosSpec = readFileSync(path.join(outputDirectory, IOS_SPEC_PATH), 'utf8');
    const protocols = iosSpec.match(/@protocol[^]*?@end/g)?.join('') ?? '';
    checkDeclarations(protocols.match(/- \(void\)[^;]+/g) ?? [], [
      'ios/Vestige/RCTNativeBilling.mm',
      'ios/Vestige/RCTNativeRemotePush.mm',
    ]);
    const androidSpec = readFileSync(path.join(outputDirectory, ANDROID_SPEC_PATH), 'utf8');
    checkDeclarations(
      [...androidSpec.matchAll(/abstract void (\w+)/g)].map(match => `override fun ${match[1]}(`),
      ['android/app/src/main/java/app/vestige/billing/BillingModule.kt'],
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Every dependency with an android directory must be autolinked on both platforms. */
export function checkAutolinking(): void {
  const { dependencies }: Config = JSON.parse(runReactNativeCli('config'));
  const packageNames = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies);
  for (const name of packageNames.filter(candidate => existsSync(`node_modules/${candidate}/android`))) {
    const platforms = dependencies[name]?.platforms;
    assert(platforms?.ios && platforms.android, `${name} is not autolinked on both platforms`);
  }
}
