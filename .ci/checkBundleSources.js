/** Fails if the release bundle whose source map is the first argument contains development code. */
const { readFileSync } = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_SOURCE = /^(dev|e2e|server|node_modules\/(react-native-web|react-dom|leaflet))\//;

const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const relativePaths = sources.map(source => path.relative(process.cwd(), source));
const developmentPaths = relativePaths.filter(source => DEVELOPMENT_SOURCE.test(source));

if (!relativePaths.includes('App.tsx')) {
  throw new Error(`${process.argv[2]} does not list App.tsx`);
}
if (developmentPaths.length > 0) {
  throw new Error(`the release bundle contains ${developmentPaths.join(', ')}`);
}
console.log(`${sources.length} modules, none of them development code`);
