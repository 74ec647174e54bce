import { Linking } from 'react-native';

export const links = {
  /** Rejects when no installed app handles `url`. */
  open: url => Linking.openURL(url),
};
