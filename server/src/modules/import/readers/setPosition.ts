/**
 * Stores the position of a geometry in `values`. `vertices` are [longitude, latitude] pairs; a line or
 * an outline is placed at the centre of its bounding box.
 */
export function setPosition(values: Map<string, string>, vertices: number[][]): void {
  if (vertices.length === 0) {
    return;
  }
  const longitudes = vertices.map(vertex => vertex[0] ?? NaN);
  const [west, east] = getRange(longitudes);
  const crossesAntimeridian = east - west > 180 && west >= -180 && east <= 180;
  const [south, north] = getRange(vertices.map(vertex => vertex[1] ?? NaN));
  values.set('latitude', String((south + north) / 2));
  values.set('longitude', String(crossesAntimeridian ? longitudes[0] : (west + east) / 2));
}

function getRange(numbers: number[]): [number, number] {
  return [numbers.reduce((a, b) => Math.min(a, b)), numbers.reduce((a, b) => Math.max(a, b))];
}
