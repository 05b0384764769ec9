/** The column names recognised for each place field, most specific first, in normalised form. */
const COLUMN_ALIASES = {
  name: [
    'name',
    'placename',
    'sitename',
    'title',
    'label',
    'itemlabel',
    'nom',
    'nombre',
    'nome',
    'naam',
    'nazwa',
    'název',
    'название',
    '名称',
    'place',
  ],
  lat: ['latitude', 'lat', 'decimallatitude', 'breitengrad', 'breite', 'latitud', 'широта', '緯度', 'y'],
  lng: [
    'longitude',
    'lng',
    'lon',
    'long',
    'decimallongitude',
    'längengrad',
    'länge',
    'longitud',
    'долгота',
    '経度',
    'x',
  ],
  description: [
    'description',
    'desc',
    'summary',
    'wikidatadescription',
    'itemdescription',
    'beschreibung',
    'descripción',
    'descrizione',
    'opis',
    'описание',
    'notes',
    'comment',
    'cmt',
  ],
  history: ['history', 'geschichte', 'histoire', 'historia'],
  yearAbandoned: [
    'yearabandoned',
    'abandonedyear',
    'yearclosed',
    'closedyear',
    'dissolvedyear',
    'enddate',
    'operationalto',
  ],
  condition: ['condition'],
  // A file's own categories rarely match, so this field is read only when it is mapped.
  categoryId: [],
} satisfies Record<string, string[]>;

export type ImportField = keyof typeof COLUMN_ALIASES;
export type ColumnMapping = Partial<Record<ImportField, string>>;

export const IMPORT_FIELDS = Object.keys(COLUMN_ALIASES) as ImportField[];
const REQUIRED_FIELDS: ImportField[] = ['name', 'lat', 'lng'];

function normalizeColumnName(column: string): string {
  return column
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Finds `name` among `columns`, ignoring letter case, spaces and punctuation. */
export function findColumn(columns: string[], name: string): string | undefined {
  return (
    columns.find(column => column === name) ??
    columns.find(column => normalizeColumnName(column) === normalizeColumnName(name))
  );
}

/** Returns the file's column for each field that has one. `mapping` overrides the aliases. */
export function resolveColumns(columns: string[], mapping: ColumnMapping): ColumnMapping {
  const entries = IMPORT_FIELDS.map(field => {
    const names: string[] = mapping[field] ? [mapping[field]] : COLUMN_ALIASES[field];
    return [field, names.map(name => findColumn(columns, name)).find(Boolean)];
  });
  return Object.fromEntries(entries.filter(([, column]) => column));
}

export function listMissingFields(columns: string[], mapping: ColumnMapping): ImportField[] {
  const resolvedColumns = resolveColumns(columns, mapping);
  return IMPORT_FIELDS.filter(
    field => (REQUIRED_FIELDS.includes(field) || mapping[field]) && !resolvedColumns[field],
  );
}

export function describeMissingColumns(columns: string[], mapping: ColumnMapping): string {
  const fields = listMissingFields(columns, mapping);
  const names = fields.map(field => (mapping[field] ? `${field} ("${mapping[field]}")` : field));
  return `no column for ${names.join(', ')} among ${JSON.stringify(columns)}; pass --map ${fields[0]}=<column>`;
}
