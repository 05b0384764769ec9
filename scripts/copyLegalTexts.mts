/** Copies the app's legal texts to the server, which shows them as web pages and is deployed on its own. */
import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';

const SOURCE_DIRECTORY = 'src/i18n/locales';

for (const filePath of await readdir(SOURCE_DIRECTORY, { recursive: true })) {
  if (path.basename(filePath) === 'legal.json') {
    await cp(path.join(SOURCE_DIRECTORY, filePath), path.join('server/locales', filePath));
  }
}
