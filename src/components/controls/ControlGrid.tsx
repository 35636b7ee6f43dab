import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Control, Layout } from '../../types/layout';
import {
  calculateControlFrame,
  calculateGridGeometry,
} from '../../utils/deck/gridGeometry';
import LeftToRight from '../LeftToRight';
import type { ControlProps } from './controlProps';
import ControlView from './ControlView';

interface ControlGridProps
  extends Omit<ControlProps, 'control' | 'touchMargin'> {
  layout: Layout;
}

/** Keys are identified by their cell, so a layout switch updates their views and gestures instead of recreating them. */
function getElementKey({ type, id, row, col }: Control): string {
  return type === 'key' || type === 'sceneKey'
    ? `cell:${row}:${col}`
    : `id:${id}`;
}

/** A layout's controls, fitted and centered in the given size. Touches on empty cells pass through. */
const ControlGrid = memo(
  ({ layout, width, height, ...controlProps }: ControlGridProps) => {
    const geometry = calculateGridGeometry(layout, { width, height });
    return (
      <LeftToRight style={[styles.grid, { width, height }]}>
        {layout.controls.map(control => {
          const { left, top, ...size } = calculateControlFrame(
            control,
            geometry,
          );
          return (
            <View
              key={getElementKey(control)}
              style={[styles.cell, { left, top }]}
            >
              <ControlView
                control={control}
                touchMargin={geometry.gap / 2}
                {...size}
                {...controlProps}
              />
            </View>
          );
        })}
      </LeftToRight>
    );
  },
);

const styles = StyleSheet.create({
  grid: { pointerEvents: 'box-none' },
  cell: { position: 'absolute' },
});

export default ControlGrid;
