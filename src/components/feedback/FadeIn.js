import { Animated } from 'react-native';
import useTransitionProgress from './useTransitionProgress';

/** Fades and grows `children` into view when it mounts, for a success state. */
export default function FadeIn({ children }) {
  const progress = useTransitionProgress(true);
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0.96, 1],
  });
  return (
    <Animated.View style={{ opacity: progress, transform: [{ scale }] }}>
      {children}
    </Animated.View>
  );
}
