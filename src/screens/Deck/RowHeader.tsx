import { StyleSheet, View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/design';
import { useTokens } from '../../hooks/useTokens';
import CommandButton from './CommandButton';
import ConnectionStatus from './ConnectionStatus';
import HeaderText from './HeaderText';
import StreamDuration from './StreamDuration';
import { useMakeLayoutCommand } from './useDeckCommands';
import { useHeaderContent } from './useHeaderContent';

const OFFER_LINE_HEIGHT = 17;

/** The header in portrait. The offer to make a layout takes the second line, and the status joins the title. */
const RowHeader = () => {
  const { accent } = useTokens().deck;
  const { title, iconProps, commands, computerName, streamStartMs } =
    useHeaderContent();
  const offer = useMakeLayoutCommand();
  const status = (
    <ConnectionStatus>
      <HeaderText kind="caption">{computerName}</HeaderText>
      {streamStartMs !== null && <StreamDuration startedAtMs={streamStartMs} />}
    </ConnectionStatus>
  );
  const showsOffer = offer !== null && streamStartMs === null;
  return (
    <View style={styles.header}>
      <AppIcon {...iconProps} size={40} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <HeaderText kind="title">{title}</HeaderText>
          {showsOffer && status}
        </View>
        {showsOffer ? (
          <Touchable onPress={() => offer.onSelect()} style={styles.offer}>
            <Icon icon={offer.icon} size={14} color={accent} />
            <HeaderText kind="highlight">{offer.label}</HeaderText>
          </Touchable>
        ) : (
          status
        )}
      </View>
      {commands.map((command, index) => (
        <CommandButton key={index} command={command} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, alignItems: 'flex-start', marginStart: SPACING.gap },
  titleLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  // The touch target extends over the title.
  offer: {
    maxWidth: '100%',
    height: MIN_TOUCH_SIZE,
    marginTop: OFFER_LINE_HEIGHT - MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.tight,
  },
});

export default RowHeader;
