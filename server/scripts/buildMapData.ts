import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { Command, Option } from 'commander';
import { MAP_DATA_DIRECTORY } from '../src/modules/tiles/archives.js';
import { buildWorldArchive } from './mapData/worldArchive.js';
import { buildWorldImages } from './mapData/worldImages.js';

const { output, only } = new Command('build:map-data')
  .description('Rebuild the built-in map data. Run it in the conda environment of docs/tiles.md.')
  .option('--output <directory>', 'output directory', MAP_DATA_DIRECTORY)
  .addOption(new Option('--only <part>', 'build one part').choices(['images', 'archive']))
  .parse()
  .opts<{ output: string; only?: 'images' | 'archive' }>();

const condaPrefix = process.env.CONDA_PREFIX;
if (!condaPrefix) {
  throw new Error(
    'CONDA_PREFIX is not set; run this script with "micromamba run", as docs/tiles.md describes',
  );
}

const directories = {
  condaPrefix,
  outputDirectory: resolve(output),
  workDirectory: await mkdtemp(join(tmpdir(), 'vestige-map-data-')),
};
try {
  await mkdir(directories.outputDirectory, { recursive: true });
  if (only !== 'archive') {
    await buildWorldImages(directories);
  }
  if (only !== 'images') {
    buildWorldArchive(directories);
  }
} finally {
  await rm(directories.workDirectory, { recursive: true });
}
