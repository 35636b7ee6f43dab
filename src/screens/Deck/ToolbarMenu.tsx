import { useState } from 'react';
import { View } from 'react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import MenuSheet, { type MenuSheetItem } from '../../components/MenuSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectFocusedPane } from '../../store/deck/selectors';
import {
  useMakeLayoutCommand,
  usePaneCommands,
  useToolbarCommands,
} from './useDeckCommands';
import { useHeaderContent } from './useHeaderContent';

/** The commands of the toolbar and the header, for which a phone in landscape has no room. */
const ToolbarMenu = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const pane = useAppSelector(selectFocusedPane);
  const { title } = useHeaderContent();
  const { pin, edit } = usePaneCommands(pane);
  const items = [pin, edit, ...useToolbarCommands(), useMakeLayoutCommand()]
    .filter(command => command !== null)
    .map(
      (command): MenuSheetItem => ({
        ...command,
        tone: command.isSelected ? 'accent' : 'neutral',
      }),
    );
  return (
    <View testID="toolbar-menu">
      <IconButton
        icon={Ellipsis}
        label={t('deck.toolbar.more')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        title={title}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
};

export default ToolbarMenu;
