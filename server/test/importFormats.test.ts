import { describe, expect, it } from 'vitest';
import { parseCoordinate, parseYear } from '../src/modules/import/parseValues.js';
import { importFile, listPlaces } from './support/importFile.js';
import { setUpTestServer } from './support/testServer.js';

setUpTestServer();

const MILL = { name: 'Alte Mühle', lat: 52.5, lng: 13.25 };
const CSV = 'name,lat,lng\nAlte Mühle,52.5,13.25\n';
const POINT = { type: 'Point', coordinates: [13.25, 52.5, 40] };

function createGeoJson(...geometries) {
  const features = geometries.map(geometry => ({
    type: 'Feature',
    properties: { name: MILL.name },
    geometry,
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function createKml(content = '', coordinates = '13.25,52.5,0') {
  return `<kml><Document><name>Survey</name><Folder><Placemark><name>Alte Mühle</name>${content}
    <Point><coordinates> ${coordinates} </coordinates></Point></Placemark></Folder></Document></kml>`;
}

describe('CSV', () => {
  it.each([
    ['commas', CSV],
    ['semicolons and decimal commas', 'name;lat;lng\nAlte Mühle;52,5;13,25'],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a BOM', `\uFEFF${CSV}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['other header names and case', ' LONGITUDE ,Site Name,Latitude\n13.25,Alte Mühle,52.5'],
    ['empty rows', 'name,lat,lng\n\n,,\nAlte Mühle,52.5,13.25\n,,\n'],
    ['a title row', `"Mills, 2024";;\n\n${CSV.replaceAll(',', ';')}`],
    ['quoted values', '"name";"lat";"lng"\n"Alte Mühle";"52,5";"13,25"'],
    ['decomposed accents', CSV.normalize('NFD')],
  ])('reads a file with %s', async (_variant, content) => {
    expect(await importFile('places.csv', content)).toMatchObject({ places: [MILL], messages: [] });
  });

  it('reads another encoding when it is named', async () => {
    const { places } = await importFile('places.csv', Buffer.from(CSV, 'latin1'), {
      encoding: 'windows-1252',
    });

    expect(places).toMatchObject([MILL]);
  });

  it('names the encoding option for a file that is not UTF-8', async () => {
    await expect(importFile('places.csv', Buffer.from(CSV, 'latin1'))).rejects.toThrow('--encoding');
  });

  it('skips a row whose unquoted decimal commas shift its cells', async () => {
    const { messages } = await importFile('places.csv', 'name,lat,lng\nAlte Mühle,52,5,13,25');

    expect(messages).toEqual([expect.stringContaining('2: has 5 cells, the header has 3')]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { messages } = await importFile('places.csv', 'Title\nname,lat,lng\n"Two\nlines",1,2\n\nMill,,2');

    expect(messages).toEqual(['5: lat is empty']);
  });

  it('names a missing column and lists the present ones', async () => {
    await expect(importFile('places.csv', 'name;north;lng\nMill;1;2')).rejects.toThrow(
      'no column for lat among ["name","north","lng"]; pass --map lat=<column>',
    );
  });
});

describe('GeoJSON', () => {
  it('reads a point', async () => {
    expect((await importFile('places.geojson', createGeoJson(POINT))).places).toMatchObject([MILL]);
  });

  it('reads coordinates that are strings', async () => {
    const content = createGeoJson({ type: 'Point', coordinates: ['13.25', '52.5'] });

    expect((await importFile('places.geojson', content)).places).toMatchObject([MILL]);
  });

  it('uses the centre of a polygon', async () => {
    const ring = [
      [13, 52],
      [13.5, 52],
      [13.5, 53],
      [13, 52],
    ];

    const { places } = await importFile(
      'places.geojson',
      createGeoJson({ type: 'Polygon', coordinates: [ring] }),
    );

    expect(places).toMatchObject([MILL]);
  });

  it('keeps a line across the antimeridian beside it', async () => {
    const line = {
      type: 'LineString',
      coordinates: [
        [179.9, -16],
        [-179.9, -16],
      ],
    };

    expect((await importFile('places.geojson', createGeoJson(line))).places).toMatchObject([{ lng: 179.9 }]);
  });

  it('skips a feature without a geometry', async () => {
    const { messages } = await importFile('places.geojson', createGeoJson(POINT, null));

    expect(messages).toEqual(['2: lat is empty; lng is empty']);
  });
});

describe('KML and GPX', () => {
  it('reads a placemark', async () => {
    expect((await importFile('places.kml', createKml())).places).toMatchObject([MILL]);
  });

  it('converts an HTML description to text', async () => {
    const kml = createKml(
      '<description><![CDATA[<b>Flour</b> &amp; oil<br><img src="a.jpg">]]></description>',
    );

    expect((await importFile('places.kml', kml)).places).toMatchObject([{ description: 'Flour & oil' }]);
  });

  it('reads extended data as columns', async () => {
    const kml = createKml('<ExtendedData><Data name="Year closed"><value>1974</value></Data></ExtendedData>');

    expect((await importFile('places.kml', kml)).places).toMatchObject([{ yearAbandoned: 1974 }]);
  });

  it('skips coordinates with decimal commas', async () => {
    expect((await importFile('places.kml', createKml('', '13,25,52,5'))).summary.skipped).toBe(1);
  });

  it('reads waypoints and ignores tracks', async () => {
    const gpx = `<gpx><wpt lat="52.5" lon="13.25"><name>Alte Mühle</name><desc>Flour mill</desc></wpt>
      <trk><name>Walk</name><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>`;

    expect((await importFile('places.gpx', gpx)).places).toMatchObject([
      { ...MILL, description: 'Flour mill' },
    ]);
  });
});

describe('broken files', () => {
  it.each([
    ['places.csv', `${CSV}${'Mill,1,2\n'.repeat(1500)}"Unclosed,1,2`, 'Quote Not Closed'],
    ['places.csv', '', 'the file is empty'],
    ['places.geojson', createGeoJson(POINT).slice(0, -2), 'not a valid GeoJSON'],
    ['places.geojson', '{}', 'the file has no'],
    ['places.kml', createKml().replace('</kml>', ''), 'Unclosed root tag at line 2'],
    ['places.xlsx', CSV, 'the file extension is ".xlsx"'],
  ])('refuses broken file %# (%s) before writing', async (fileName, content, expectedMessage) => {
    await expect(importFile(fileName, content)).rejects.toThrow(expectedMessage);

    expect(await listPlaces()).toEqual([]);
  });
});

describe('values', () => {
  it.each([
    ['−13,4', -13.4],
    ['13.4° W', -13.4],
    ['E 13.4', 13.4],
    ['１３．４', 13.4],
    ['1e-7', 1e-7],
    ['13.4 N', NaN],
    ['-13.4 W', NaN],
    ['13 24', NaN],
    ['13.404.954', NaN],
    ['', NaN],
  ])('parses the longitude %j as %d', (text, expected) => {
    expect(parseCoordinate(text, 'lng')).toBe(expected);
  });

  it.each([
    ['1974.0', 1974],
    ['1974-06-02', 1974],
    ['02/06/1974', 1974],
    ['02/06/74', NaN],
    ['74', NaN],
    ['1,974', 1974],
    ['１９７４年', 1974],
    ['1974-1980', NaN],
    ['1200 BC', NaN],
  ])('parses the year of %j as %d', (text, expected) => {
    expect(parseYear(text)).toBe(expected);
  });
});
