import { useWindowDimensions } from 'react-native';

/** How much room text has, for layouts that rearrange on small phones or at large type. */
export function useTextRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  return {
    fontScale,
    narrow: room < 360,
    cramped: room < 290,
    short: height / fontScale < 700,
  };
}
