import { StyleSheet, View } from 'react-native';
import { useTokens } from '../../hooks/useTokens';
import { fitFontSize } from '../../utils/deck/controlMetrics';
import type { ControlFrameProps } from './controlProps';
import ControlText from './ControlText';
import { calculatePanelLayout } from './panelLayout';

interface PanelLabelProps {
  frame: ControlFrameProps;
  /** By default the label can span the panel. */
  maxWidth?: number;
  children: string;
}

const PanelLabel = ({ frame, maxWidth, children }: PanelLabelProps) => {
  const { theme, deck } = useTokens();
  const { labelSize, labelHeight, padding } = calculatePanelLayout(frame);
  const width = maxWidth ?? frame.width - padding;
  return (
    labelSize > 0 && (
      <View style={[styles.label, { height: labelHeight }]}>
        <ControlText
          color={deck.panel.text}
          fontSize={fitFontSize(theme.font, children, width, labelSize)}
          maxWidth={width}
        >
          {children}
        </ControlText>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  label: { justifyContent: 'center' },
});

export default PanelLabel;
