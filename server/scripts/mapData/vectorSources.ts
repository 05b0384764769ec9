export interface VectorSource {
  name: string;
  /** A layer of the Protomaps v4 schema. */
  layer: 'water' | 'landuse' | 'roads' | 'boundaries' | 'places';
  /** A Natural Earth shapefile. Without one, the input is the GeoJSON file called `name`. */
  shapefile?: [theme: 'physical' | 'cultural', name: string];
  /** Replaces the default ogr2ogr options that repair and clip the input. */
  repairOptions?: string;
  lastZoom?: number;
  /** The columns of the result, besides `geom` and `first_zoom`, that become tile attributes. */
  attributes: string;
  /** Selects from the table `source`, in Mercator metres. `first_zoom` is a data zoom: display zoom - 1. */
  sql: string;
}

export const VECTOR_SOURCES: VectorSource[] = [
  {
    name: 'ocean',
    layer: 'water',
    repairOptions: '',
    lastZoom: 4,
    attributes: 'kind',
    sql: `SELECT GEOSMakeValid(geom, 0) AS geom, 0 AS first_zoom, 'ocean' AS kind FROM source`,
  },
  {
    name: 'osm_ocean',
    layer: 'water',
    repairOptions: '',
    attributes: 'kind',
    sql: `SELECT GEOSMakeValid(geom, 0) AS geom, 5 AS first_zoom, 'ocean' AS kind FROM source`,
  },
  {
    name: 'lakes',
    layer: 'water',
    shapefile: ['physical', 'lakes'],
    lastZoom: 4,
    attributes: 'kind',
    sql: `SELECT geom, min_zoom - 3 AS first_zoom, 'water' AS kind FROM source`,
  },
  {
    name: 'large_lakes',
    layer: 'water',
    shapefile: ['physical', 'lakes'],
    attributes: 'kind',
    sql: `SELECT geom, 5 AS first_zoom, 'water' AS kind FROM source
          WHERE MbrMaxX(geom) - MbrMinX(geom) > 70000 OR MbrMaxY(geom) - MbrMinY(geom) > 70000`,
  },
  {
    name: 'osm_lakes',
    layer: 'water',
    // Clipping these polygons raises topology errors.
    repairOptions: '-makevalid',
    attributes: 'kind',
    sql: `SELECT geom, 'water' AS kind,
            CASE WHEN ST_Area(geom) > 30e6 THEN 5 WHEN ST_Area(geom) > 8e6 THEN 6 ELSE 7 END AS first_zoom
          FROM source WHERE ST_Area(geom) > 1.75e6`,
  },
  {
    name: 'rivers',
    layer: 'water',
    shapefile: ['physical', 'rivers_lake_centerlines'],
    attributes: 'kind, min_zoom',
    sql: `SELECT geom, MAX(2, min_zoom - 2.2) AS first_zoom, 'river' AS kind, CAST(min_zoom AS INT) AS min_zoom
          FROM source`,
  },
  {
    name: 'sea_labels',
    layer: 'water',
    shapefile: ['physical', 'geography_marine_polys'],
    attributes: 'kind, name',
    sql: `SELECT ST_StartPoint(radius) AS geom, kind, name,
            MAX(IIF(kind = 'sea', 2, 0), Log2(1.8e6 / ST_Length(radius))) AS first_zoom
          FROM (SELECT GEOSMaximumInscribedCircle(geom, 5000) AS radius, name_en AS name,
                  IIF(featurecla = 'ocean', 'ocean', 'sea') AS kind
                FROM source WHERE name_en <> '')`,
  },
  {
    name: 'ice',
    layer: 'landuse',
    shapefile: ['physical', 'glaciated_areas'],
    attributes: 'kind',
    sql: `SELECT geom, Log2(400000 / Sqrt(ST_Area(geom))) AS first_zoom, 'glacier' AS kind FROM source`,
  },
  {
    name: 'urban_areas',
    layer: 'landuse',
    shapefile: ['cultural', 'urban_areas'],
    attributes: 'kind',
    sql: `SELECT geom, MAX(3, min_zoom - 2.7) AS first_zoom, 'residential' AS kind FROM source`,
  },
  {
    name: 'roads',
    layer: 'roads',
    shapefile: ['cultural', 'roads'],
    attributes: 'kind',
    sql: `SELECT geom, IIF(is_highway, 'highway', 'major_road') AS kind,
            CASE WHEN is_highway THEN MAX(4, min_zoom - 2)
                 WHEN min_zoom <= 3 THEN 4 WHEN min_zoom <= 6 THEN 5 ELSE 6 END AS first_zoom
          FROM (SELECT geom, min_zoom, expressway = 1 OR type = 'Major Highway' AS is_highway
                FROM source WHERE featurecla = 'Road' AND type NOT LIKE '%Ferry%')`,
  },
  {
    name: 'railways',
    layer: 'roads',
    shapefile: ['cultural', 'railroads'],
    attributes: 'kind',
    sql: `SELECT geom, MAX(6, scalerank - 2) AS first_zoom, 'rail' AS kind
          FROM source WHERE featurecla = 'Railroad' AND scalerank <= 9`,
  },
  {
    name: 'country_borders',
    layer: 'boundaries',
    shapefile: ['cultural', 'admin_0_boundary_lines_land'],
    attributes: 'kind, disputed',
    sql: `SELECT geom, 0 AS first_zoom, 'country' AS kind,
            NULLIF(featurecla NOT LIKE 'International%', 0) AS disputed
          FROM source WHERE featurecla NOT LIKE 'Lease%' AND featurecla NOT LIKE 'Overlay%'`,
  },
  {
    name: 'state_borders',
    layer: 'boundaries',
    shapefile: ['cultural', 'admin_1_states_provinces_lakes'],
    attributes: 'kind',
    sql: `SELECT ST_LineMerge(CollectionExtract(ST_Intersection(state.geom, neighbour.geom), 2)) AS geom,
            'region' AS kind,
            CASE WHEN state.adm0_a3 IN ('AUS', 'BRA', 'CAN', 'CHN', 'IND', 'RUS', 'USA') THEN 2
                 WHEN state.min_zoom <= 6.7 THEN 4 ELSE 6 END AS first_zoom
          FROM source AS state
          JOIN source AS neighbour ON neighbour.adm0_a3 = state.adm0_a3 AND neighbour.fid > state.fid`,
  },
  {
    name: 'country_labels',
    layer: 'places',
    shapefile: ['cultural', 'admin_0_countries'],
    lastZoom: 5,
    attributes: 'kind, name, population',
    sql: `SELECT ST_Transform(MakePoint(label_x, label_y, 4326), 3857) AS geom, 'country' AS kind,
            MAX(1, min_label - 1.5) AS first_zoom, CAST(pop_est AS INT) AS population,
            REPLACE(IIF(name LIKE '%.%', name_en, name), ' of America', '') AS name
          FROM source WHERE pop_est > 300000 OR name = 'Greenland'`,
  },
  {
    name: 'towns',
    layer: 'places',
    attributes: 'kind, name, min_zoom, population, capital',
    sql: `SELECT geom, min_zoom AS first_zoom, 'locality' AS kind, name, min_zoom, population, capital
          FROM source`,
  },
];
