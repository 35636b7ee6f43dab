import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_SIDE } from '../constants/design';
import type { Size } from '../types/common';

interface WindowLayout extends Size {
  isTablet: boolean;
  isLandscape: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isLandscape: width > height,
  };
}
