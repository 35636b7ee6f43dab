import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../types/common';

/** Returns a view's size, which is null before its first layout, and the view's onLayout handler. */
export function useMeasuredSize(): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A covering screen or the keyboard can empty a view. Android throws on a derived font size of 0.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : { width, height },
      );
    }
  }, []);
  return [size, handleLayout];
}
