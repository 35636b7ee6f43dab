import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/design';
import type { Theme } from '../../types/theme';
import { listGalleryRows, type GalleryRow } from './galleryRows';
import GroupHeading from './GroupHeading';
import ThemeCard from './ThemeCard';
import type { Gallery } from './useGallery';

interface ThemeListProps {
  gallery: Gallery;
  width: number;
  /** The theme whose card has a ring. */
  selectedTheme: Theme;
  emptyState: ReactElement;
  onPress(theme: Theme): void;
}

const MIN_CARD_WIDTH = 155;

const ThemeList = ({
  gallery,
  width,
  selectedTheme,
  emptyState,
  onPress,
}: ThemeListProps) => {
  const { visibleThemes, hasHeadings, activeTheme, query, filter } = gallery;
  const rowWidth = width - 2 * SPACING.gutter + SPACING.gap;
  const columnCount = Math.max(
    Math.floor(rowWidth / (MIN_CARD_WIDTH + SPACING.gap)),
    2,
  );
  const rows = useMemo(
    () => listGalleryRows(visibleThemes, columnCount, hasHeadings),
    [visibleThemes, columnCount, hasHeadings],
  );

  const listRef = useRef<FlatList<GalleryRow>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter, activeTheme.id]);

  const renderRow = ({ heading, themes }: GalleryRow) => (
    <>
      {heading && <GroupHeading group={heading} />}
      <View style={styles.row}>
        {themes.map(theme => (
          <ThemeCard
            key={theme.id}
            theme={theme}
            width={rowWidth / columnCount - SPACING.gap}
            isActive={theme === activeTheme}
            isSelected={theme === selectedTheme}
            onPress={onPress}
          />
        ))}
      </View>
    </>
  );

  return (
    <FlatList
      ref={listRef}
      testID="theme-list"
      data={rows}
      keyExtractor={row => row.themes[0].id}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        rows.length === 0 && styles.centered,
      ]}
      ListEmptyComponent={emptyState}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tight,
  },
  centered: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: SPACING.gap, paddingBottom: SPACING.gap },
});

export default ThemeList;
