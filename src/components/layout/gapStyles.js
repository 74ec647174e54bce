import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** One style for each spacing token. */
export const gapStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(spacing).map(([token, gap]) => [token, { gap }]),
  ),
);
