import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_SIDE } from '../constants/design';
import type { Size } from '../types/common';

interface WindowLayout extends Size {
  isTablet: boolean;
  isLandscape: boolean;
  /** Such a window is too short for stacked bars and footers. */
  isPhoneLandscape: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isLandscape = width > height;
  return {
    width,
    height,
    isTablet,
    isLandscape,
    isPhoneLandscape: isLandscape && !isTablet,
  };
}
