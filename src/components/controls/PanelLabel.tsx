import { StyleSheet, View } from 'react-native';
import { useTokens } from '../../hooks/useTokens';
import { fitFontSize } from '../../utils/controlMetrics';
import type { ControlFrameProps } from './controlProps';
import ControlText from './ControlText';
import { calculatePanelLayout } from './panelLayout';

interface PanelLabelProps {
  frame: ControlFrameProps;
  /** The default is the width of the panel's content. */
  maxWidth?: number;
  children: string;
}

const PanelLabel = ({ frame, maxWidth, children }: PanelLabelProps) => {
  const { theme, deck } = useTokens();
  const { labelSize, labelHeight, content } = calculatePanelLayout(frame);
  const width = maxWidth ?? content.width;
  return (
    labelSize > 0 && (
      <View style={[styles.label, { height: labelHeight }]}>
        <ControlText
          color={deck.panel.text}
          fontSize={fitFontSize(theme.font, children.length, width, labelSize)}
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
