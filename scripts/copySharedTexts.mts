/** Copies the texts that the server also shows, in web pages and push. The server is deployed on its own. */
import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';

const SOURCE_DIRECTORY = 'src/i18n/locales';
const SHARED_FILE_NAMES = ['achievements.json', 'legal.json'];

for (const filePath of await readdir(SOURCE_DIRECTORY, { recursive: true })) {
  if (SHARED_FILE_NAMES.includes(path.basename(filePath))) {
    await cp(path.join(SOURCE_DIRECTORY, filePath), path.join('server/locales', filePath));
  }
}
