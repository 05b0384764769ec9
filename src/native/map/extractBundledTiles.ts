import { FileSystem } from 'react-native-file-access';
import { BUNDLED_NATIVE_ZOOM } from '../../components/map/tileLayers';
import type { TileSource } from '../../services/mapView';
import { createTemporaryPath, ensureDirectory, getAbsolutePath, removeIfExists } from '../files/paths';

const ROOT_DIRECTORY = 'bundledTiles';

/** The archives have no directory entries, and `unzip` on Android does not create a file's parents. */
async function createColumnDirectories(absoluteDirectory: string): Promise<void> {
  for (let zoom = 0; zoom <= BUNDLED_NATIVE_ZOOM; zoom++) {
    const columns = Array.from({ length: 2 ** zoom }, (_, x) => `${absoluteDirectory}/${zoom}/${x}`);
    await Promise.all(columns.map(ensureDirectory));
  }
}

async function extractArchive(assetName: string, absoluteDirectory: string): Promise<void> {
  const archivePath = createTemporaryPath();
  await createColumnDirectories(absoluteDirectory);
  try {
    await FileSystem.cpAsset(assetName, archivePath);
    await FileSystem.unzip(archivePath, absoluteDirectory);
  } finally {
    await removeIfExists(archivePath);
  }
}

/** Extracts the archives once per `buildNumber`, in place of an older or interrupted extraction. */
export async function extractBundledTiles(
  buildNumber: string,
): Promise<Record<'light' | 'dark', TileSource>> {
  const rootPath = getAbsolutePath(ROOT_DIRECTORY);
  const completionMarkerPath = `${rootPath}/build-${buildNumber}`;
  if (!(await FileSystem.exists(completionMarkerPath))) {
    await removeIfExists(rootPath);
    await extractArchive('light.zip', `${rootPath}/light`);
    await extractArchive('dark.zip', `${rootPath}/dark`);
    await FileSystem.writeFile(completionMarkerPath, '');
  }
  return {
    light: { type: 'directory', directory: `${ROOT_DIRECTORY}/light` },
    dark: { type: 'directory', directory: `${ROOT_DIRECTORY}/dark` },
  };
}
