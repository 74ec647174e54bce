import { View } from 'react-native';
import Touchable from './Touchable';

/** A `Touchable` when `onPress` is given, and otherwise a plain view. */
export default function OptionalTouchable({ onPress, ...props }) {
  return onPress ? (
    <Touchable onPress={onPress} {...props} />
  ) : (
    <View {...props} />
  );
}
