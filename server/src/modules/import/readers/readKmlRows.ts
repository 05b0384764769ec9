import { convertHtmlToText } from '../../../utils/convertHtmlToText.js';
import { getChildTexts, listDescendants, readXmlElements, type XmlNode } from './readXmlElements.js';
import { setPosition } from './setPosition.js';
import type { OpenText, SourceRow } from './sourceRow.js';

export async function* readKmlRows(openText: OpenText): AsyncGenerator<SourceRow> {
  let rowNumber = 0;
  for await (const placemark of readXmlElements(openText, 'Placemark')) {
    rowNumber += 1;
    yield { rowNumber, values: getPlacemarkValues(placemark) };
  }
}

function getPlacemarkValues(placemark: XmlNode): Map<string, string> {
  const values = getChildTexts(placemark);
  const descendants = listDescendants(placemark);
  for (const node of descendants) {
    if (['Data', 'SimpleData'].includes(node.name) && node.attributes.name) {
      values.set(node.attributes.name, getChildTexts(node).get('value') ?? node.text);
    }
  }
  const description = values.get('description');
  if (description) {
    values.set('description', convertHtmlToText(description));
  }
  const coordinates = descendants.find(node => node.name === 'coordinates');
  setPosition(values, parseVertices(coordinates?.text ?? ''));
  return values;
}

/** Parses tuples of `longitude,latitude[,altitude]` that whitespace separates. */
function parseVertices(text: string): number[][] {
  const tuples = text.replace(/,\s+/g, ',').match(/\S+/g) ?? [];
  return tuples.map(tuple => {
    const parts = tuple.split(',');
    // More than three parts means decimal commas, which KML cannot express.
    return parts.length > 3 ? [] : parts.map(part => (part === '' ? NaN : Number(part)));
  });
}
