import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../../components/Screen';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { ScreenProps } from '../../types/navigation';
import type { Theme } from '../../types/theme';
import GalleryBar from './GalleryBar';
import GalleryEmptyState from './GalleryEmptyState';
import GallerySummary from './GallerySummary';
import PreviewPane, { PREVIEW_PANE_WIDTH } from './PreviewPane';
import PreviewSheet from './PreviewSheet';
import ThemeList from './ThemeList';
import { useGallery } from './useGallery';
import { useThemeCommands, type ThemeCommandName } from './useThemeCommands';

/** A tablet previews a theme in a pane beside the list, and a phone in a sheet. */
const ThemesScreen = ({ navigation }: ScreenProps<'Themes'>) => {
  const { t } = useTranslation();
  const { width, isTablet } = useWindowLayout();
  const { left, right } = useSafeAreaInsets();
  const commands = useThemeCommands(navigation);
  const gallery = useGallery();
  const { activeTheme, previewedTheme, setPreviewedId } = gallery;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleCardPress = useCallback(
    ({ id }: Theme) => {
      setPreviewedId(id);
      setIsSheetOpen(!isTablet);
    },
    [isTablet, setPreviewedId],
  );
  const handleCommand = (name: ThemeCommandName) => {
    setIsSheetOpen(false);
    commands[name](previewedTheme);
  };
  const handleCreate = () => commands.editCopy(activeTheme);

  return (
    <Screen
      title={t('themes.title')}
      headerAccessory={
        <GallerySummary gallery={gallery} onPreview={handleCardPress} />
      }
      isBarFullWidth
      bottomBar={<GalleryBar gallery={gallery} onCreate={handleCreate} />}
    >
      <View style={styles.panes}>
        <ThemeList
          gallery={gallery}
          width={width - left - right - (isTablet ? PREVIEW_PANE_WIDTH : 0)}
          selectedTheme={isTablet ? previewedTheme : activeTheme}
          emptyState={
            <GalleryEmptyState
              query={gallery.query.trim()}
              onCreate={handleCreate}
              onShowAll={gallery.showAll}
            />
          }
          onPress={handleCardPress}
        />
        {isTablet && (
          <PreviewPane gallery={gallery} onCommand={handleCommand} />
        )}
      </View>
      <PreviewSheet
        isOpen={isSheetOpen}
        gallery={gallery}
        onCommand={handleCommand}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
});

export default ThemesScreen;
