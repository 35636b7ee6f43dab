import { View } from 'react-native';
import MicButton from '../../components/voice/MicButton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { ChromeVariant } from '../../types/deck';
import CommandButton from './CommandButton';
import ToolbarMenu from './ToolbarMenu';
import { useToolbarCommands } from './useDeckCommands';

interface ToolbarProps {
  variant: ChromeVariant;
}

const Toolbar = ({ variant }: ToolbarProps) => {
  const styles = useStyles();
  const commands = useToolbarCommands();
  return (
    <View
      role="toolbar"
      style={[styles.toolbar, variant === 'row' && styles.row]}
    >
      <MicButton size={MIN_TOUCH_SIZE} />
      {variant === 'narrow' ? (
        <ToolbarMenu />
      ) : (
        <>
          <View
            style={variant === 'row' ? styles.rowDivider : styles.columnDivider}
          />
          {commands.map(command => (
            <CommandButton key={command.label} command={command} />
          ))}
        </>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.tight,
    borderWidth: 1,
    borderRadius: RADIUS.toolbar,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  row: { flexDirection: 'row' },
  rowDivider: { width: 1, height: 30, backgroundColor: colors.inputBorder },
  columnDivider: { width: 30, height: 1, backgroundColor: colors.inputBorder },
}));

export default Toolbar;
