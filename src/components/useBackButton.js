import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesProvider';

/** While `isEnabled`, Android's back button calls `onBack` and does not leave the screen. */
export default function useBackButton(isEnabled, onBack) {
  const { backHandler } = useServices();
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (isEnabled) {
      const listener = backHandler.addEventListener(
        'hardwareBackPress',
        handleBackPress,
      );
      return () => listener.remove();
    }
  }, [backHandler, isEnabled]);
}
