import { useWindowLayout } from '../../hooks/useWindowLayout';

/** True on a phone in landscape, where a fixed search field and footer would leave a list no height. */
export function useIsShortWindow(): boolean {
  const { isLandscape, isTablet } = useWindowLayout();
  return isLandscape && !isTablet;
}
