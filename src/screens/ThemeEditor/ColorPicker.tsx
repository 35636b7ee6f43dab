import { useState } from 'react';
import LeftToRight from '../../components/LeftToRight';
import {
  convertHexToHsv,
  convertHsvToHex,
} from '../../utils/themes/colorInput';
import { createId } from '../../utils/id';
import HuePicker from './HuePicker';
import type { PickerProps } from './pickerProps';
import ShadePicker from './ShadePicker';

interface ColorPickerProps {
  color: string;
  /** Every change of one drag has the same `dragId`. */
  onChange(color: string, dragId: string): void;
}

const ColorPicker = ({ color, onChange }: ColorPickerProps) => {
  // A gray has no hue and black has no saturation, so the thumbs cannot follow `color` alone.
  const [pickedHsv, setPickedHsv] = useState(() => convertHexToHsv(color));
  const [dragId, setDragId] = useState(createId);
  const pickerProps: PickerProps = {
    hsv:
      convertHsvToHex(pickedHsv) === color ? pickedHsv : convertHexToHsv(color),
    onChange(hsv) {
      setPickedHsv(hsv);
      onChange(convertHsvToHex(hsv), dragId);
    },
    onRelease: () => setDragId(createId()),
  };
  return (
    <LeftToRight>
      <ShadePicker {...pickerProps} />
      <HuePicker {...pickerProps} />
    </LeftToRight>
  );
};

export default ColorPicker;
