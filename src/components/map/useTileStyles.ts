import { useGetTileStylesQuery } from '../../api/generatedApi';
import { useCachedQuery } from '../../offline/cache/useCachedQuery';
import type { TileStyles } from './tileLayers';

/** The depth and attribution of each style depend on the archives that the server has. */
export function useTileStyles(): TileStyles | undefined {
  return useCachedQuery('tileStyles', useGetTileStylesQuery()).data;
}
