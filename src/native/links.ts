import { Linking, Platform } from 'react-native';
import type { Links } from '../services/device';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),

  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openUrl: url => Linking.openURL(url),

  openInMaps({ lat, lng, name }) {
    const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    // encodeURIComponent keeps parentheses, which delimit the label of a geo URI.
    const label = encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${position}&q=${label}`
        : `geo:${position}?q=${position}(${label})`,
    );
  },

  openSettings: () => Linking.openSettings(),
};
