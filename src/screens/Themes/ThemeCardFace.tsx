import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DeckBackground from '../../components/controls/DeckBackground';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/design';
import { useTokens } from '../../hooks/useTokens';
import ThemeMiniature from './ThemeMiniature';

interface ThemeCardFaceProps {
  name: string;
  width: number;
  isActive: boolean;
}

const PADDING = 12;

/** The part of a card that has the colors of the card's own theme. */
const ThemeCardFace = memo(({ name, width, isActive }: ThemeCardFaceProps) => {
  const { text, accent, labelFont } = useTokens().deck;
  return (
    <DeckBackground style={styles.face}>
      <ThemeMiniature width={width - 2 * PADDING} />
      <View style={styles.caption}>
        <Text
          variant="button"
          numberOfLines={2}
          style={[styles.name, { color: text, fontFamily: labelFont }]}
        >
          {name}
        </Text>
        {isActive && <Icon icon={CircleCheck} color={accent} />}
      </View>
    </DeckBackground>
  );
});

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    gap: PADDING,
    padding: PADDING,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  caption: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tight,
  },
  name: { flexShrink: 1, fontSize: 14 },
});

export default ThemeCardFace;
