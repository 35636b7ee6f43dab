import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTokens } from '../../hooks/useTokens';
import type { Size } from '../../types/common';
import type { Control, Layout, Tint } from '../../types/layout';
import {
  calculateControlFrame,
  calculateGridGeometry,
  type Frame,
} from '../../utils/deck/gridGeometry';

interface LayoutThumbnailProps extends Size {
  layout: Layout;
}

type Layer = Tint | 'plain' | 'knob' | 'slider';

const KEY_TINT_ALPHA = 0.55;
const CORNER_RADIUS = 2;
const RING_WIDTH = 1.5;
const SLIDER_THICKNESS = 2.5;

/** Returns the centered part of `frame` that stands for the control: a circle, a track or all of it. */
function calculateShapeFrame({ type, w, h }: Control, frame: Frame): Frame {
  const side = Math.min(frame.width, frame.height) - RING_WIDTH;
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

function formatRoundedRectangle(
  { left, top, width, height }: Frame,
  maxRadius: number,
): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const [edgeWidth, edgeHeight] = [width - 2 * radius, height - 2 * radius];
  const formatCorner = (xSign: number, ySign: number) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  return [
    `M${left + radius} ${top}`,
    `h${edgeWidth}${formatCorner(1, 1)}`,
    `v${edgeHeight}${formatCorner(-1, 1)}`,
    `h${-edgeWidth}${formatCorner(-1, -1)}`,
    `v${-edgeHeight}${formatCorner(1, -1)}z`,
  ].join('');
}

/** Merges the controls into one path for each layer, because a search redraws many thumbnails at once. */
function listLayerPaths(layout: Layout, size: Size): [Layer, string][] {
  const geometry = calculateGridGeometry(layout, size);
  const pathsByLayer = new Map<Layer, string>();
  for (const control of layout.controls) {
    const { type, tint = 'plain' } = control;
    const layer = type === 'knob' || type === 'slider' ? type : tint;
    const frame = calculateShapeFrame(
      control,
      calculateControlFrame(control, geometry),
    );
    const path = formatRoundedRectangle(
      frame,
      type === 'knob' ? Infinity : CORNER_RADIUS,
    );
    pathsByLayer.set(layer, (pathsByLayer.get(layer) ?? '') + path);
  }
  return [...pathsByLayer];
}

/** A miniature of the layout's arrangement and tints, for sizes at which icons are illegible. */
const LayoutThumbnail = memo(({ layout, ...size }: LayoutThumbnailProps) => {
  const { colors, tones } = useTokens();
  const layoutColor = tones[layout.tint ?? 'accent'].foreground;
  const getPaint = (layer: Layer) => {
    switch (layer) {
      case 'knob':
        return {
          fill: colors.border,
          stroke: layoutColor,
          strokeWidth: RING_WIDTH,
        };
      case 'slider':
        return { fill: layoutColor };
      case 'plain':
        return { fill: colors.inputBorder };
      default:
        return { fill: tones[layer].foreground, fillOpacity: KEY_TINT_ALPHA };
    }
  };
  return (
    <Svg {...size}>
      {listLayerPaths(layout, size).map(([layer, path]) => (
        <Path key={layer} d={path} {...getPaint(layer)} />
      ))}
    </Svg>
  );
});

export default LayoutThumbnail;
