import Clipboard from '@react-native-clipboard/clipboard';
import { Dirs, FileSystem, Util } from 'react-native-file-access';
import Share from 'react-native-share';
import type { Sharing } from '../services/device';
import { getAbsolutePath, removeIfExists } from './files/paths';

export const sharing: Sharing = {
  async shareLink({ message, url }) {
    await Share.open({ message, url, failOnCancel: false });
  },

  async shareFile({ path, mimeType }) {
    // The library's file provider on Android exposes only the cache directory.
    const sharedPath = `${Dirs.CacheDir}/${Util.basename(path)}`;
    await removeIfExists(sharedPath);
    await FileSystem.cp(getAbsolutePath(path), sharedPath);
    await Share.open({ url: `file://${encodeURI(sharedPath)}`, type: mimeType, failOnCancel: false });
  },

  copyText: text => Clipboard.setString(text),
};
