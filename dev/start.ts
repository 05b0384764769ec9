/** `npm run dev`: runs the server, Metro and the preview until one exits or Ctrl-C is pressed. */
import concurrently from 'concurrently';
import { getPorts, getPreviewEnvironment } from './ports';
import { requireServerPackages, waitUntilAvailable } from './readiness';

const ports = getPorts();

async function printUrlsWhenAvailable(): Promise<void> {
  const [previewUrl, apiUrl, metroUrl] = [ports.preview, ports.api, ports.metro].map(
    port => `http://localhost:${port}`,
  );
  await Promise.all([previewUrl, `${apiUrl}/health`, `${metroUrl}/status`].map(waitUntilAvailable));
  console.log(`
  Vestige is running. Press Ctrl-C to stop.

  Preview  ${previewUrl}
  API      ${apiUrl}
  Metro    ${metroUrl}

  Test accounts: member@vestige.test, pro@vestige.test, reviewer@vestige.test
  Sign-in codes appear here and as a banner in the preview.
`);
}

requireServerPackages();
concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    { name: 'metro', command: `react-native start --port ${ports.metro} --no-interactive` },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mts --port ${ports.preview} --logLevel warn`,
      env: getPreviewEnvironment(),
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
).result.catch(() => process.exit(1));
printUrlsWhenAvailable();
