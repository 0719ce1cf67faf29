import {useWindowDimensions} from 'react-native';

/** True when text is so large, for this screen's width, that rows must give up their pictures. */
export function useLargeText() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < 260;
}
