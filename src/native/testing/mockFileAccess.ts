/**
 * react-native-file-access over a temporary directory, with the stricter behaviour of its two platforms:
 * no call creates a file's parents, `mkdir` and `cp` reject an existing target, and `unlink` a missing one.
 */
import { unzipSync } from 'fflate';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import * as path from 'node:path';

const rootDirectory = path.join(tmpdir(), `vestige-file-access-${process.pid}`);

export const Dirs = { CacheDir: `${rootDirectory}/cache`, DocumentDir: `${rootDirectory}/documents` };
export const Util = { basename: path.basename, dirname: path.dirname };

export function removeDirectories(): void {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}

export function resetDirectories(): void {
  removeDirectories();
  Object.values(Dirs).forEach(directory => fs.mkdirSync(directory, { recursive: true }));
}

async function copyFile(source: string, target: string): Promise<void> {
  fs.copyFileSync(source.replace('file://', ''), target, fs.constants.COPYFILE_EXCL);
}

export const FileSystem = {
  cp: copyFile,
  cpAsset: jest.fn((assetName: string, target: string) => copyFile(`assets/tiles/${assetName}`, target)),
  exists: async (target: string) => fs.existsSync(target),
  fetchManaged: jest.fn(),
  isDir: async (target: string) => fs.statSync(target, { throwIfNoEntry: false })?.isDirectory() ?? false,
  ls: async (target: string) => fs.readdirSync(target),
  async mkdir(target: string) {
    if (fs.existsSync(target)) {
      throw new Error(`EEXIST: ${target}`);
    }
    fs.mkdirSync(target, { recursive: true });
  },
  mv: async (source: string, target: string) => fs.renameSync(source, target),
  readFile: async (target: string, encoding: BufferEncoding = 'utf8') => fs.readFileSync(target, encoding),
  stat: async (target: string) => fs.statSync(target),
  unlink: async (target: string) => fs.rmSync(target, { recursive: true }),
  async unzip(source: string, target: string) {
    for (const [name, bytes] of Object.entries(unzipSync(fs.readFileSync(source)))) {
      fs.writeFileSync(path.join(target, name), bytes, { flag: 'wx' });
    }
  },
  writeFile: async (target: string, text: string) => fs.writeFileSync(target, text),
};
