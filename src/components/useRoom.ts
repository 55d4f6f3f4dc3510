import {useWindowDimensions} from 'react-native';

/** The screen's width, as text of the ordinary size would find it. */
function useRoom() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
}

/** Whether decoration should give way to words. */
export const useNarrow = () => useRoom() < 360;

/** Whether text is so large that columns no longer fit. */
export const useLargeText = () => useRoom() < 280;
