import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;

export const useIsTablet = (): boolean => {
  const { width, height } = useWindowDimensions();

  return Math.min(width, height) >= MIN_TABLET_SIDE;
};
