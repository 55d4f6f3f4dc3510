import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Share} from 'react-native';
import type {HandOffs} from '../services/handOffs';

export const handOffs: HandOffs = {
  copy: async text => Clipboard.setString(text),
  async share(message) {
    // The result says nothing: Android reports success once the chooser opens.
    await Share.share({message});
  },
  openLink: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
