import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WORLD_MAX_DATA_ZOOM } from '../../src/modules/tiles/archives.js';
import { runCommand, type BuildDirectories } from './commands.js';
import { getShapefilePath, writeGeoJsonInputs } from './vectorInputs.js';
import { VECTOR_SOURCES, type VectorSource } from './vectorSources.js';

const LAYER_OPTIONS = '-nlt GEOMETRY -lco GEOMETRY_NAME=geom -overwrite';
const DEFAULT_REPAIR_OPTIONS = '-makevalid -clipsrc -180 -85.0511 180 85.0511';
const TILING_OPTIONS = `-f PMTiles -dsco MINZOOM=0 -dsco MAXZOOM=${WORLD_MAX_DATA_ZOOM} -dsco EXTENT=2048
  -dsco BUFFER=32 -dsco SIMPLIFICATION=2 -dsco SIMPLIFICATION_MAX_ZOOM=1.5 -dsco MAX_SIZE=5000000`;

interface ZoomLayer {
  name: string;
  xml: string;
  configuration: { target_name: string; minzoom: number; maxzoom: number };
}

/** Writes the source's query result to the table `result` of a GeoPackage and returns its path. */
function importSource(source: VectorSource, { condaPrefix, workDirectory }: BuildDirectories): string {
  console.log(`Importing ${source.name}`);
  const path = join(workDirectory, `${source.name}.gpkg`);
  const inputPath = source.shapefile
    ? getShapefilePath(condaPrefix, ...source.shapefile)
    : join(workDirectory, `${source.name}.geojsonl`);
  const repairOptions = source.repairOptions ?? DEFAULT_REPAIR_OPTIONS;
  runCommand('ogr2ogr', `-nln source -t_srs EPSG:3857 ${repairOptions} ${LAYER_OPTIONS}`, path, inputPath);
  runCommand('ogr2ogr', `-nln result -a_srs EPSG:3857 ${LAYER_OPTIONS} -sql`, source.sql, path, path);
  return path;
}

/** GDAL has zoom ranges only for whole layers, so a source becomes one virtual layer per first zoom. */
function listZoomLayers(source: VectorSource, geoPackagePath: string): ZoomLayer[] {
  const lastZoom = source.lastZoom ?? WORLD_MAX_DATA_ZOOM;
  return Array.from({ length: lastZoom + 1 }, (_, zoom) => {
    const name = `${source.name}_${zoom}`;
    const sql = `SELECT geom, ${source.attributes} FROM result
      WHERE geom IS NOT NULL AND MAX(0, MIN(${WORLD_MAX_DATA_ZOOM}, Ceil(first_zoom))) = ${zoom}`;
    return {
      name,
      xml: `<OGRVRTLayer name="${name}"><SrcDataSource>${geoPackagePath}</SrcDataSource>
        <SrcSQL>${sql}</SrcSQL><LayerSRS>EPSG:3857</LayerSRS></OGRVRTLayer>`,
      configuration: { target_name: source.layer, minzoom: zoom, maxzoom: lastZoom },
    };
  });
}

export function buildWorldArchive(directories: BuildDirectories): void {
  writeGeoJsonInputs(directories);
  const layers = VECTOR_SOURCES.flatMap(source => listZoomLayers(source, importSource(source, directories)));

  console.log('Writing world.pmtiles');
  const layersPath = join(directories.workDirectory, 'layers.vrt');
  const archivePath = join(directories.workDirectory, 'world.pmtiles');
  const configuration = JSON.stringify(
    Object.fromEntries(layers.map(layer => [layer.name, layer.configuration])),
  );
  writeFileSync(
    layersPath,
    `<OGRVRTDataSource>${layers.map(layer => layer.xml).join('')}</OGRVRTDataSource>`,
  );
  runCommand('ogr2ogr', `${TILING_OPTIONS} -dsco`, `CONF=${configuration}`, archivePath, layersPath);
  copyFileSync(archivePath, join(directories.outputDirectory, 'world.pmtiles'));
}
