import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AppIcon from '../../components/AppIcon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectFocusedPane } from '../../store/deck/selectors';
import { getTitleApp, type VisiblePane } from '../../utils/deck/panes';
import CommandButton from './CommandButton';
import { usePaneCommands } from './useDeckCommands';

interface PaneTabProps {
  pane: VisiblePane;
  onFocus(): void;
}

/** The tab cannot grow, so text follows the system's font scale only this far. */
const MAX_FONT_SCALE = 1.2;

/** Names one half of a split deck. The focused pane, which follows the front app, is underlined. */
const PaneTab = ({ pane, onFocus }: PaneTabProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useAppSelector(
    state => selectFocusedPane(state).index === pane.index,
  );
  const { pin } = usePaneCommands(pane);
  const app = getTitleApp(pane, true);
  const name = app?.name ?? pane.layout.name;
  return (
    <View style={[styles.tab, isFocused && styles.focusedTab]}>
      <Touchable
        role="tab"
        aria-label={t('deck.pane', { name })}
        aria-selected={isFocused}
        onPress={() => onFocus()}
        style={styles.title}
      >
        <AppIcon bundleId={app?.bundleId} layout={pane.layout} size={26} />
        <Text
          variant="label"
          tone={isFocused ? 'neutral' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
      </Touchable>
      <CommandButton command={pin} />
      {isFocused && <View style={styles.underline} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tab: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.sheet,
  },
  focusedTab: { backgroundColor: colors.input },
  title: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.small,
  },
  name: { flexShrink: 1 },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 3,
    backgroundColor: tones.accent.foreground,
  },
}));

export default PaneTab;
