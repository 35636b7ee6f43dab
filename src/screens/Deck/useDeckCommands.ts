import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import Settings from 'lucide-react-native/icons/settings';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import type { MenuSheetItem } from '../../components/MenuSheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectFrontApp } from '../../store/connection/selectors';
import {
  selectBundleIdWithoutLayout,
  selectFocusedPane,
  selectIsSplit,
} from '../../store/deck/selectors';
import { togglePin, toggleSplit } from '../../store/deck/slice';
import { getTitleApp, type VisiblePane } from '../../utils/deck/panes';

/** A command appears as a button, or as a menu item where the toolbar is collapsed. */
export interface DeckCommand extends MenuSheetItem {
  isSelected?: boolean;
}

export function useToolbarCommands(): DeckCommand[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSplit = useAppSelector(selectIsSplit);
  return [
    {
      label: t('deck.toolbar.split'),
      icon: Columns2,
      isSelected: isSplit,
      onSelect: () => dispatch(toggleSplit()),
    },
    {
      label: t('deck.toolbar.layouts'),
      icon: LayoutGrid,
      onSelect: () => navigation.navigate('Library'),
    },
    {
      label: t('deck.toolbar.themes'),
      icon: Palette,
      onSelect: () => navigation.navigate('Themes'),
    },
    {
      label: t('deck.toolbar.settings'),
      icon: Settings,
      onSelect: () => navigation.navigate('Settings'),
    },
  ];
}

export function usePaneCommands({
  index,
  layout,
  isPinned,
}: VisiblePane): Record<'pin' | 'edit', DeckCommand> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return {
    pin: {
      label: t(isPinned ? 'deck.unpin' : 'deck.pin'),
      icon: Pin,
      isSelected: isPinned,
      onSelect: () => dispatch(togglePin(index)),
    },
    edit: {
      label: t('deck.edit'),
      icon: Pencil,
      onSelect: () =>
        navigation.navigate('LayoutEditor', { layoutId: layout.id }),
    },
  };
}

/** Returns null unless the front app has no layout and the computer can read its menus. */
export function useMakeLayoutCommand(): DeckCommand | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bundleId = useAppSelector(selectBundleIdWithoutLayout);
  const name = useAppSelector(state => selectFrontApp(state)?.name);
  const isAppInTitle = useAppSelector(
    state =>
      getTitleApp(selectFocusedPane(state), selectIsSplit(state)) !== null,
  );
  return bundleId
    ? {
        label: isAppInTitle
          ? t('deck.makeLayout')
          : t('deck.makeLayoutFor', { name }),
        icon: WandSparkles,
        onSelect: () =>
          navigation.navigate('LayoutEditor', { menusOfBundleId: bundleId }),
      }
    : null;
}
