import { Animated } from 'react-native';
import useTransitionProgress from './useTransitionProgress';

/** Fades and grows `children` into view when it mounts, for a success state. */
export default function FadeIn({ children }) {
  const progress = useTransitionProgress(true);
  // The first frame is already legible.
  const opacity = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.5, 1],
  });
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.96, 1],
  });
  return (
    <Animated.View style={{ opacity, transform: [{ scale }] }}>
      {children}
    </Animated.View>
  );
}
