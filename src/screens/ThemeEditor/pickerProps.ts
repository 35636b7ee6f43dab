import type { HsvColor } from '../../utils/colorInput';

export interface PickerProps {
  hsv: HsvColor;
  onChange(hsv: HsvColor): void;
  onRelease(): void;
}
