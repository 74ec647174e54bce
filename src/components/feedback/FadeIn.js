import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { TRANSITION_DURATION } from '../../theme';

/** Fades and grows `children` into view when it mounts, for a success state. */
export default function FadeIn({ children }) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const transition = Animated.timing(progress, {
      toValue: 1,
      duration: TRANSITION_DURATION,
      useNativeDriver: true,
    });
    transition.start();
    return () => transition.stop();
  }, [progress]);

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
