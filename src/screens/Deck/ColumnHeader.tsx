import { StyleSheet, View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import { SPACING } from '../../constants/design';
import CommandButton from './CommandButton';
import ConnectionStatus from './ConnectionStatus';
import HeaderText from './HeaderText';
import StreamDuration from './StreamDuration';
import { useHeaderContent } from './useHeaderContent';

interface ColumnHeaderProps {
  /** On a phone, the commands are in the toolbar's menu. */
  isNarrow: boolean;
}

/** The header in landscape, at the top of the side column. */
const ColumnHeader = ({ isNarrow }: ColumnHeaderProps) => {
  const { title, iconProps, commands, computerName, streamStartMs } =
    useHeaderContent();
  return (
    <View style={styles.header}>
      <AppIcon {...iconProps} size={isNarrow ? 40 : 56} />
      <View style={styles.lines}>
        {!isNarrow && <HeaderText kind="title">{title}</HeaderText>}
        <ConnectionStatus>
          <HeaderText kind={isNarrow ? 'smallTitle' : 'caption'}>
            {isNarrow ? title : computerName}
          </HeaderText>
        </ConnectionStatus>
        {streamStartMs !== null && (
          <StreamDuration startedAtMs={streamStartMs} />
        )}
      </View>
      {!isNarrow && (
        <View style={styles.commands}>
          {commands.map((command, index) => (
            <CommandButton key={index} command={command} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flex: 1, alignItems: 'center' },
  lines: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: SPACING.small,
    gap: 1,
  },
  commands: { flexDirection: 'row', gap: SPACING.tight },
});

export default ColumnHeader;
