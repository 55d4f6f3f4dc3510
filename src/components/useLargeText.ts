import {useWindowDimensions} from 'react-native';

/** Whether text is so large, for this width, that columns no longer fit. */
export function useLargeText() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < 280;
}
