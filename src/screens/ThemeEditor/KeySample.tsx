import { StyleSheet } from 'react-native';
import Play from 'lucide-react-native/icons/play';
import DeckBackground from '../../components/controls/DeckBackground';
import KeySurface from '../../components/controls/key/KeySurface';
import Icon from '../../components/Icon';
import { RADIUS } from '../../constants/design';
import { useTokens } from '../../hooks/useTokens';
import { calculateSampleOutline } from '../../utils/widgets/sampleOutline';

const KEY_SIDE = 44;

/** One key on the deck's background, in the theme of the nearest ThemeProvider. */
const KeySample = () => {
  const { theme, deck } = useTokens();
  return (
    <DeckBackground style={styles.background}>
      <KeySurface
        outline={calculateSampleOutline(theme.shape, KEY_SIDE)}
        face={deck.key}
        variant="plain"
      >
        <Icon icon={Play} size={16} color={deck.key.text} />
      </KeySurface>
    </DeckBackground>
  );
};

const styles = StyleSheet.create({
  background: {
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.segment,
  },
});

export default KeySample;
