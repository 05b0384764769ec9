import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createPlace, createProUser, createUser } from './support/factories.js';
import { createClient, queryRows, setUpTestServer } from './support/testServer.js';

setUpTestServer();

function searchPlaces(q, user?) {
  return createClient(user).get('/places/search').query({ q });
}

async function searchNames(q, user?) {
  const response = await searchPlaces(q, user).expect(200);
  return response.body.items.map(place => place.name);
}

async function createNamedPlaces(...names) {
  for (const name of names) {
    await createPlace({ name });
  }
}

describe('GET /places/search', () => {
  it.each([
    ['another case', 'Halvorn Power Plant', 'hALVORN'],
    ['no accents', 'Château Miranda', 'chateau'],
    ['decomposed accents', 'Château Miranda', 'cha\u0302teau'],
    ['plain letters for ß and ł', 'Große Łaźnia', 'grosse laznia'],
    ['the first two letters', 'Norrick Halt', 'ha'],
    ['words in another order', 'Halvorn Power Plant', 'plant halvorn'],
    ['a number', 'Bunker 1943', '943'],
    ['letters and digits', 'Silo B52X', 'b52'],
    ['the end of a compound', 'Papierfabrik Wolfswinkel', 'fabrik'],
    ['a space for a hyphen', 'Beelitz-Heilstätten', 'beelitz heil'],
    ['no apostrophe', 'St Peter’s Seminary', 'peters seminary'],
    ['Cyrillic in another case', 'Усадьба Гребнево', 'ГРЕБНЕВО'],
    ['е for ё', 'Ракетный Посёлок', 'поселок'],
    ['one kanji', '端島炭鉱', '島'],
    ['two kanji', '端島炭鉱', '炭鉱'],
    ['hiragana for katakana', '摩耶観光ホテル', 'ほてる'],
    ['half-width katakana', '奈良ドリームランド', 'ﾄﾞﾘｰﾑ'],
    ['a wrong letter', 'Velmoor Sanatorium', 'sanatorjum'],
    ['a wrong first letter', 'Velmoor Sanatorium', 'welmoor'],
    ['a missing letter', 'Velmoor Sanatorium', 'sanatrium'],
    ['an extra letter', 'Velmoor Sanatorium', 'vellmoor'],
    ['two swapped letters', 'Velmoor Sanatorium', 'vlemoor'],
    ['a typo before an unfinished word', 'Velmoor Sanatorium', 'velmoar sana'],
    ['a typo in Cyrillic', 'Усадьба Гребнево', 'грибнево'],
    ['a wrong kanji', '摩耶観光ホテル', '摩那観光'],
    ['a wrong first kanji', '摩耶観光ホテル', '麻耶観光'],
    ['a missing kana', '奈良ドリームランド', 'ドリムランド'],
    ['an extra kana', '奈良ドリームランド', 'ドリームムランド'],
    ['two swapped kana', '摩耶観光ホテル', '観光テホル'],
  ])('finds a name by %s', async (_variation, name, query) => {
    await createNamedPlaces(name, 'Brackwater Colliery');

    expect(await searchNames(query)).toEqual([name]);
  });

  it('finds a term that many different words contain', async () => {
    const names = Array.from({ length: 40 }, (_, index) => `Hall${index} Wing ${index + 100}`);
    await createNamedPlaces(...names);

    expect(await searchNames('hall wing 139')).toEqual(['Hall39 Wing 139']);
  });

  it('requires every word', async () => {
    await createNamedPlaces('Halvorn Power Plant');

    expect(await searchNames('halvorn abbey')).toEqual([]);
  });

  it('requires kanji in the typed order', async () => {
    await createNamedPlaces('山中工場', '中山工場');

    expect(await searchNames('中山')).toEqual(['中山工場']);
  });

  it('corrects only one typo in Japanese', async () => {
    await createNamedPlaces('摩耶観光ホテル');

    expect(await searchNames('摩那観行ホテル')).toEqual([]);
  });

  it('ranks the whole name, then its start, then the start of a word', async () => {
    await createNamedPlaces('Windmill', 'Old Mill', 'Millbrook House', 'Mill');

    expect(await searchNames('mill')).toEqual(['Mill', 'Millbrook House', 'Old Mill', 'Windmill']);
  });

  it('finds the exact name among hundreds of partial matches', async () => {
    await queryRows(sql`
      INSERT INTO place (name, category_id, condition, description, lat, lng, status)
      SELECT 'Old Mill ' || number, 'industrial', 'ruined', '', 50, 10, 'approved' FROM generate_series(1, 300) AS number`);
    await createNamedPlaces('Mill');

    const names = await searchNames('mill');

    expect(names).toHaveLength(20);
    expect(names[0]).toBe('Mill');
  });

  it('corrects a typo in the new name of a renamed place', async () => {
    const place = await createPlace();
    await queryRows(sql`UPDATE place SET name = 'Norrick Halt' WHERE id = ${place.id}`);

    expect(await searchNames('norrik')).toEqual(['Norrick Halt']);
  });

  it('leaves out places that are not approved', async () => {
    const owner = await createUser();
    await createPlace({ name: 'Norrick Halt', status: 'pending', submittedBy: owner.id });

    expect(await searchNames('norrick', owner)).toEqual([]);
  });

  it.each(['%', '_', '\\', "'", '🏚'])('treats %s as text', async query => {
    await createPlace();

    expect(await searchNames(query)).toEqual([]);
  });

  it.each(['', ' ', 'a'.repeat(101), 'a\0'])('refuses the query %j', async query => {
    const response = await searchPlaces(query).expect(400);

    expect(response.body.error.fields).toHaveProperty('q');
  });
});

describe('Pro-only places in search', () => {
  it('finds them for a Pro member', async () => {
    await createPlace({ name: 'Velmoor Sanatorium', proOnly: true });

    expect(await searchNames('velmor', await createProUser())).toEqual(['Velmoor Sanatorium']);
  });

  it.each(['v', 'velmoor', 'velmoar', 'velmoot'])('changes no reply to a free member for %s', async query => {
    const member = await createUser();
    await createNamedPlaces('Velmoot Abbey');
    const expected = (await searchPlaces(query, member).expect(200)).body;

    await createPlace({ name: 'Velmoor Sanatorium', proOnly: true });

    expect((await searchPlaces(query, member)).body).toEqual(expected);
  });
});
