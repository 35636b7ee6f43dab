import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTokens } from '../../hooks/useTokens';
import { calculateCornerRadius } from '../../utils/deck/controlMetrics';
import LeftToRight from '../LeftToRight';
import { getCellSide, type ControlFrameProps } from './controlProps';
import Sheen from './Sheen';

interface PanelProps {
  frame: ControlFrameProps;
  children?: ReactNode;
}

/** The plate that holds a knob, slider, pad or widget. */
const Panel = ({ frame, children }: PanelProps) => {
  const { theme, deck } = useTokens();
  const borderRadius = calculateCornerRadius(theme.shape, getCellSide(frame));
  return (
    <LeftToRight
      style={[
        styles.panel,
        {
          width: frame.width,
          height: frame.height,
          borderRadius,
          borderColor: deck.panel.border,
          backgroundColor: deck.panel.fill,
        },
      ]}
    >
      {theme.material === 'glass' && (
        <Sheen colors={deck.panel.sheen} borderRadius={borderRadius} />
      )}
      {children}
    </LeftToRight>
  );
};

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});

export default Panel;
