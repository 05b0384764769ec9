import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { rowConditionSchema } from '../src/modules/import/import.schemas.js';
import { runCommand } from './support/cli.js';
import { createFile, importFile } from './support/importFile.js';
import { countMarkedPlaces, getMap } from './support/map.js';
import { createClient, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

const CSV = 'name,lat,lng,status\nOld Mill,52.5,13.25,Closed\nNew Mill,52.6,13.35,Open\n';

function importCsv(content = CSV, options = {}) {
  return importFile('places.csv', content, options);
}

async function countMapPlaces() {
  return countMarkedPlaces(await getMap({ bbox: '13,52,14,53' }));
}

describe('importPlaces', () => {
  it('keeps places off the map until they are reviewed', async () => {
    const { places } = await importCsv();

    expect(places).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);
    expect(await countMapPlaces()).toBe(0);
  });

  it('shows approved places on the map', async () => {
    await importCsv(CSV, { shouldApprove: true });

    expect(await countMapPlaces()).toBe(2);
  });

  it('serves a place with its credit and country', async () => {
    const { places } = await importCsv(CSV, { shouldApprove: true });

    const response = await createClient().get(`/places/${places[0].id}`);

    expect(response.body).toMatchObject({ sourceCredit: 'County archive', countryCode: 'DE', cover: null });
  });

  it('adds nothing on a second run', async () => {
    const first = await importCsv();

    const second = await importCsv();

    expect(second).toMatchObject({ places: first.places, summary: { imported: 0, skipped: 2 } });
  });

  it('adds each place once when two imports run at the same time', async () => {
    const runs = await Promise.all([importCsv(), importCsv()]);

    expect(runs[0].summary.imported + runs[1].summary.imported).toBe(2);
  });

  it('approves the pending places of an earlier run, but not the rejected ones', async () => {
    await importCsv();
    await queryRows(sql`UPDATE place SET status = 'rejected' WHERE name = 'New Mill'`);

    const { places } = await importCsv(CSV, { shouldApprove: true });

    expect(places).toMatchObject([{ status: 'rejected' }, { status: 'approved' }]);
  });

  it('reports the same result in a dry run and writes nothing', async () => {
    const content = `${CSV}Old Mill,52.5,13.25\nNo Position,,`;

    const dryRun = await importCsv(content, { isDryRun: true });

    expect(dryRun).toEqual({ ...(await importCsv(content)), places: [] });
  });

  it('imports every row of a file with several batches', async () => {
    const rows = Array.from({ length: 2001 }, (_, index) => `Mill ${index},52.5,13.25`);

    expect((await importCsv(['name,lat,lng', ...rows].join('\n'))).places).toHaveLength(2001);
  });

  it.each([
    ['Ab,1,2', '4: name is "Ab", expected 3 to 80 characters'],
    ['Mill,91,2', '4: lat is "91", expected decimal degrees from -90 to 90'],
    ['Mill,1,east', '4: lng is "east", expected decimal degrees from -180 to 180'],
    ['Mill,0,0', '4: lat and lng are 0, which stands for an unknown position'],
    ['OLD MILL,52.50,13.25', '4: has the name and position of row 2'],
  ])('skips the row %s with its number and cause', async (row, expectedMessage) => {
    expect(await importCsv(CSV + row)).toMatchObject({
      messages: [expectedMessage],
      summary: { imported: 2 },
    });
  });

  it('imports a place without its unusable year and says so', async () => {
    const { places, messages } = await importCsv('name,lat,lng,year_abandoned\nOld Town,1,2,-400.0');

    expect(places).toMatchObject([{ yearAbandoned: null }]);
    expect(messages).toEqual([expect.stringContaining('2: yearAbandoned is "-400.0"')]);
  });

  it('prefers a mapped column to a recognised one', async () => {
    const { places } = await importCsv(CSV, { mapping: { name: 'Status' } });

    expect(places).toMatchObject([{ name: 'Closed' }, { name: 'Open' }]);
  });

  it.each([
    ['STATUS=closed', ['Old Mill']],
    ['status!=Closed', ['New Mill']],
    ['status=Open|Closed', ['New Mill', 'Old Mill']],
  ])('keeps the rows that match %s', async (condition, expectedNames) => {
    const { places } = await importCsv(CSV, { conditions: [rowConditionSchema.parse(condition)] });

    expect(places.map(place => place.name)).toEqual(expectedNames);
  });

  it('refuses a filter on an unknown column', async () => {
    const conditions = [rowConditionSchema.parse('state!=Open')];

    await expect(importCsv(CSV, { conditions })).rejects.toThrow('--where column "state"');
  });
});

describe('import-places', () => {
  it('prints the progress, the skipped rows and a summary', async () => {
    const filePath = await createFile('places.csv', `${CSV}Far Mill,,1,Closed`);
    const options = '--category civic --source Archive --approve --where status=closed --map history=status';

    const { stdout, stderr } = await runCommand('import-places', filePath, ...options.split(' '));

    expect(stderr).toContain('3 of 3 rows (100%)');
    expect(stdout).toBe(
      'Row 4 skipped: lat is empty\nDone: 1 imported (approved), 1 skipped, 1 excluded by --where\n',
    );
  });
});
