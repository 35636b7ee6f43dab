import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Brush from 'lucide-react-native/icons/brush';
import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import Scissors from 'lucide-react-native/icons/scissors';
import KeySurface from '../../components/controls/key/KeySurface';
import Icon from '../../components/Icon';
import LeftToRight from '../../components/LeftToRight';
import { useTokens } from '../../hooks/useTokens';
import { calculateSampleOutline } from '../../utils/widgets/sampleOutline';
import MiniatureKnob from './MiniatureKnob';

interface ThemeMiniatureProps {
  width: number;
}

const GAP = 5;
const ICON_ROWS = [
  [Brush, Play],
  [Layers, Scissors],
];

/** Four keys, one of them on, and a knob. They are the deck's own surfaces, without gestures or labels. */
const ThemeMiniature = memo(({ width }: ThemeMiniatureProps) => {
  const { theme, deck } = useTokens();
  const keySide = (width - 4 * GAP) / 4;
  const outline = calculateSampleOutline(theme.shape, keySide);
  return (
    <LeftToRight style={styles.miniature}>
      <View style={styles.keys}>
        {ICON_ROWS.map((icons, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {icons.map((icon, columnIndex) => {
              const isOn = icon === Play;
              return (
                <KeySurface
                  key={columnIndex}
                  outline={outline}
                  face={isOn ? deck.activeKey : deck.key}
                  variant={isOn ? 'lit' : 'plain'}
                >
                  <Icon
                    icon={icon}
                    size={Math.round(keySide * 0.46)}
                    color={isOn ? deck.activeKey.highlight : deck.key.text}
                  />
                </KeySurface>
              );
            })}
          </View>
        ))}
      </View>
      <MiniatureKnob diameter={2 * keySide + GAP} />
    </LeftToRight>
  );
});

const styles = StyleSheet.create({
  miniature: { flexDirection: 'row', justifyContent: 'space-between' },
  keys: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
});

export default ThemeMiniature;
