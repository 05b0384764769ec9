import { getChildTexts, readXmlElements } from './readXmlElements.js';
import type { OpenText, SourceRow } from './sourceRow.js';

export async function* readGpxRows(openText: OpenText): AsyncGenerator<SourceRow> {
  let rowNumber = 0;
  for await (const waypoint of readXmlElements(openText, 'wpt')) {
    rowNumber += 1;
    yield {
      rowNumber,
      values: new Map([...getChildTexts(waypoint), ...Object.entries(waypoint.attributes)]),
    };
  }
}
