import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { TRANSITION_DURATION } from '../../theme';

/** Returns an animated value that starts at 0 and runs to 1 while `isShown`, and otherwise to 0. */
export default function useTransitionProgress(isShown, onFinish) {
  const [progress] = useState(() => new Animated.Value(0));
  const handleEnd = useEffectEvent(() => onFinish?.());
  useEffect(() => {
    let isCurrent = true;
    Animated.timing(progress, {
      toValue: isShown ? 1 : 0,
      duration: TRANSITION_DURATION,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(() => isCurrent && handleEnd());
    return () => {
      isCurrent = false;
    };
  }, [isShown, progress]);
  return progress;
}
