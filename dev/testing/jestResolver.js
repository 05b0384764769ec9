const resolveReanimated = require('react-native-reanimated/jest/resolver');

// Prefers a package's "react-native" entry, as Metro does. CommonJS builds capture whole modules in worklets.
function selectNativeEntry(manifest) {
  if (manifest.name === 'react-native') {
    return { ...manifest, exports: undefined };
  }
  return typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveReanimated(request, { ...options, packageFilter: selectNativeEntry });
