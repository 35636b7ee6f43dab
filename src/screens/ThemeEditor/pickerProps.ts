import type { HsvColor } from '../../utils/themes/colorInput';

export interface PickerProps {
  hsv: HsvColor;
  onChange(hsv: HsvColor): void;
  onRelease(): void;
}
