import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Section from '../../components/Section';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectSearchIndex } from '../../store/layouts/selectors';
import type { Layout } from '../../types/layout';
import LayoutCard from './LayoutCard';
import LibraryEmptyState from './LibraryEmptyState';
import {
  listLibraryRows,
  type LibraryFilter,
  type LibraryRow,
} from './libraryRows';

interface LayoutListProps {
  query: string;
  filter: LibraryFilter;
  onSelect(layout: Layout): void;
  onCreate(): void;
  onShowAll(): void;
}

const MIN_ROW_CARD_WIDTH = 320;
const MIN_LARGE_CARD_WIDTH = 240;

const LayoutList = memo(
  ({ query, filter, onSelect, onCreate, onShowAll }: LayoutListProps) => {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { width, isTablet } = useWindowLayout();
    const rowWidth = width - insets.left - insets.right - 2 * SPACING.gutter;
    const columnCount = Math.max(
      Math.floor(
        rowWidth / (isTablet ? MIN_LARGE_CARD_WIDTH : MIN_ROW_CARD_WIDTH),
      ),
      1,
    );
    const cardWidth = (rowWidth + SPACING.small) / columnCount - SPACING.small;
    const index = useAppSelector(selectSearchIndex);
    const rows = useMemo(
      () => listLibraryRows(index, query, filter, columnCount),
      [index, query, filter, columnCount],
    );

    const [isScrolled, setIsScrolled] = useState(false);
    const listRef = useRef<FlatList<LibraryRow>>(null);
    useEffect(() => {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query, filter]);

    const renderRow = ({
      sectionName,
      isFirstInSection,
      layouts,
    }: LibraryRow) => (
      <>
        {isFirstInSection && (
          <Section
            label={t(`layouts.group.${sectionName}`)}
            style={styles.heading}
          />
        )}
        <View style={styles.row}>
          {layouts.map((layout, columnIndex) => (
            <View key={columnIndex} style={{ width: cardWidth }}>
              <LayoutCard
                layout={layout}
                labelQuery={sectionName === 'labelMatches' ? query : undefined}
                largeWidth={isTablet ? cardWidth : undefined}
                onPress={onSelect}
              />
            </View>
          ))}
        </View>
      </>
    );

    return (
      <FlatList
        ref={listRef}
        testID="layout-list"
        data={rows}
        // Keys are positions, so a keystroke updates the mounted cards instead of replacing them.
        keyExtractor={(_row, rowIndex) => String(rowIndex)}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={isTablet ? 4 : 9}
        maxToRenderPerBatch={isTablet ? 1 : 9}
        // Until the list scrolls, a keystroke renders only the rows in view.
        windowSize={isScrolled ? 5 : 1.2}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > 0)
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          rows.length === 0 && styles.centered,
        ]}
        ListEmptyComponent={
          <LibraryEmptyState
            query={query.trim()}
            onCreate={onCreate}
            onShowAll={onShowAll}
          />
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.card },
  centered: { flexGrow: 1, justifyContent: 'center' },
  heading: { paddingVertical: SPACING.small },
  row: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingBottom: SPACING.small,
  },
});

export default LayoutList;
