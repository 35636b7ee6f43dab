import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import LeftToRight from '../../components/LeftToRight';
import { useTokens } from '../../hooks/useTokens';
import type { Size } from '../../types/common';
import type { Control, Layout } from '../../types/layout';
import { applyAlpha } from '../../utils/color';
import {
  calculateControlFrame,
  calculateGridGeometry,
  type Frame,
} from '../../utils/gridGeometry';

interface LayoutThumbnailProps extends Size {
  layout: Layout;
}

const KEY_TINT_ALPHA = 0.5;
const SLIDER_THICKNESS = 2.5;

/** Returns the centered part of `frame` that stands for the control: a circle, a track or all of it. */
function calculateShapeFrame({ type, w, h }: Control, frame: Frame): Frame {
  const side = Math.min(frame.width, frame.height);
  const sizes: Partial<Record<Control['type'], Partial<Size>>> = {
    knob: { width: side, height: side },
    slider: w > h ? { height: SLIDER_THICKNESS } : { width: SLIDER_THICKNESS },
  };
  const { width, height } = { ...frame, ...sizes[type] };
  return {
    left: frame.left + (frame.width - width) / 2,
    top: frame.top + (frame.height - height) / 2,
    width,
    height,
  };
}

/** A miniature of the layout's arrangement and tints, for sizes at which icons are illegible. */
const LayoutThumbnail = memo(
  ({ layout, width, height }: LayoutThumbnailProps) => {
    const { colors, tones } = useTokens();
    const geometry = calculateGridGeometry(layout, { width, height });
    const getColors = ({ type, tint }: Control) => {
      const color = tones[tint ?? layout.tint ?? 'accent'].foreground;
      switch (type) {
        case 'knob':
          return { backgroundColor: colors.border, borderColor: color };
        case 'slider':
          return { backgroundColor: color };
        default:
          return {
            backgroundColor: tint
              ? applyAlpha(color, KEY_TINT_ALPHA)
              : colors.inputBorder,
          };
      }
    };
    return (
      <LeftToRight style={{ width, height }}>
        {layout.controls.map(control => (
          <View
            key={control.id}
            style={[
              control.type === 'knob' ? styles.knob : styles.block,
              calculateShapeFrame(
                control,
                calculateControlFrame(control, geometry),
              ),
              getColors(control),
            ]}
          />
        ))}
      </LeftToRight>
    );
  },
);

const styles = StyleSheet.create({
  block: { position: 'absolute', borderRadius: 2 },
  knob: { position: 'absolute', borderRadius: '50%', borderWidth: 1.5 },
});

export default LayoutThumbnail;
