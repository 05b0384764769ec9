/** `npm run check:bundle -- <ios|android>`: builds the Hermes bytecode as a release build does, and checks it. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

const MAX_BYTECODE_BYTES = 10_000_000;
const DEVELOPMENT_SOURCE =
  /^(dev|e2e|server|node_modules\/(react-native-web|react-dom|leaflet))\/|\/testing\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkSources(sourcePaths: string[]): void {
  assert(sourcePaths.includes('App.tsx'), 'the source map does not list App.tsx');
  const developmentPaths = sourcePaths.filter(sourcePath => DEVELOPMENT_SOURCE.test(sourcePath));
  assert(developmentPaths.length === 0, `the release bundle contains ${developmentPaths.join(', ')}`);
}

function printLargestInputs(sourcePaths: string[], contents: string[]): void {
  const byteCounts = new Map<string, number>();
  sourcePaths.forEach((sourcePath, index) => {
    const name = /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? 'the app';
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + Buffer.byteLength(contents[index]));
  });
  console.log(`Largest inputs of ${sourcePaths.length} modules, as source text:`);
  for (const [name, byteCount] of [...byteCounts]
    .sort((first, second) => second[1] - first[1])
    .slice(0, 12)) {
    console.log(`  ${formatMegabytes(byteCount)}  ${name}`);
  }
}

const platform = process.argv[2];
assert(platform === 'ios' || platform === 'android', `platform is ${platform}, expected ios or android`);
mkdirSync('build', { recursive: true });
const bundlePath = `build/${platform}.bundle`;
const bytecodePath = `build/${platform}.hbc`;

const bundleOptions = `--platform ${platform} --entry-file index.js --dev false --minify false`;
const outputOptions = `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
execFileSync('npx', `react-native bundle ${bundleOptions} ${outputOptions}`.split(' '), { stdio: 'inherit' });

const { sources, sourcesContent }: SourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
const relativePaths = sources.map(source => path.relative('.', source));
checkSources(relativePaths);
printLargestInputs(relativePaths, sourcesContent);

execFileSync(HERMESC_PATH, [
  '-emit-binary',
  '-O',
  '-output-source-map',
  '-w',
  '-out',
  bytecodePath,
  bundlePath,
]);
const { size } = statSync(bytecodePath);
console.log(`Hermes bytecode for ${platform}: ${formatMegabytes(size)}`);
assert(size <= MAX_BYTECODE_BYTES, `the bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
