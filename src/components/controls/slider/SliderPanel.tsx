import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ControlFrameProps } from '../controlProps';
import Panel from '../Panel';
import PanelLabel from '../PanelLabel';
import type { SliderLayout } from './sliderLayout';

interface SliderPanelProps {
  frame: ControlFrameProps;
  layout: SliderLayout;
  label: string;
  readout: ReactNode;
  /** The track. */
  children: ReactNode;
}

/** Arranges a slider's read-out, track and label for its orientation. */
const SliderPanel = ({
  frame,
  layout,
  label,
  readout,
  children,
}: SliderPanelProps) => {
  const { isVertical, length, readoutSize, readoutWidth, readoutHeight } =
    layout;
  const visibleReadout = readoutSize > 0 && readout;
  return isVertical ? (
    <Panel frame={frame}>
      <View style={[styles.readout, { height: readoutHeight }]}>
        {visibleReadout}
      </View>
      {children}
      <PanelLabel frame={frame}>{label}</PanelLabel>
    </Panel>
  ) : (
    <Panel frame={frame}>
      <View style={[styles.heading, { width: length }]}>
        <PanelLabel frame={frame} maxWidth={length - readoutWidth}>
          {label}
        </PanelLabel>
        {visibleReadout}
      </View>
      {children}
    </Panel>
  );
};

const styles = StyleSheet.create({
  readout: { justifyContent: 'center' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default SliderPanel;
