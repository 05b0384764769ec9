import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const { version } = createRequire(import.meta.url)('react-native-worklets/package.json');
const cacheDirectory = path.join(tmpdir(), 'vestige-worklets', version);

async function transformWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

// Babel takes most of an uncached build's time.
async function transformWithCache(code: string, filename: string): Promise<{ code: string; map: null }> {
  const key = createHash('sha256').update(path.basename(filename)).update(code).digest('hex');
  const cachePath = path.join(cacheDirectory, key);
  if (!existsSync(cachePath)) {
    // The rename is atomic, so a concurrent build never reads a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await mkdir(cacheDirectory, { recursive: true });
    await writeFile(temporaryPath, await transformWorklets(code, filename));
    await rename(temporaryPath, cachePath);
  }
  return { code: await readFile(cachePath, 'utf8'), map: null };
}

/** Runs the worklets Babel plugin, as Metro does, on application code and on libraries that use Reanimated. */
export const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /react-native-(reanimated|worklets)|['"]worklet['"]|\bGesture\./ },
    handler: transformWithCache,
  },
} satisfies Plugin;
