import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Android's Back must never hide a call while its camera runs. */
export function useHardwareBack(onBack: () => void) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
