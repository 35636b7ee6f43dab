import IconButton from '../../components/IconButton';
import type { DeckCommand } from './useDeckCommands';

interface CommandButtonProps {
  command: DeckCommand;
}

const CommandButton = ({
  command: { onSelect, ...buttonProps },
}: CommandButtonProps) => <IconButton {...buttonProps} onPress={onSelect} />;

export default CommandButton;
