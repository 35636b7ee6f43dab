import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { SPACING } from '../../constants/design';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import SearchField from '../SearchField';
import ListStatus, { type ListSource } from './ListStatus';

interface SearchListProps<Item> {
  placeholder: string;
  query: string;
  /** Already filtered by `query`. */
  items: Item[];
  source?: ListSource;
  /** Shown between the search field and the rows. */
  header?: ReactNode;
  renderItem(item: Item): ReactElement;
  onQueryChange(query: string): void;
}

/** A search field and its results, which fill a full-height sheet. */
const SearchList = <Item,>({
  placeholder,
  query,
  items,
  source,
  header,
  renderItem,
  onQueryChange,
}: SearchListProps<Item>) => {
  const isFiltered = query.trim() !== '';
  const isIncomplete = source && !source.result?.ok && !isFiltered;
  const { isPhoneLandscape } = useWindowLayout();
  const controls = (
    <View style={styles.rows}>
      <SearchField
        placeholder={placeholder}
        value={query}
        onChange={onQueryChange}
      />
      {header}
    </View>
  );
  return (
    <View style={styles.container}>
      {!isPhoneLandscape && controls}
      <BottomSheetFlatList<Item>
        data={items}
        keyExtractor={(_item: Item, index: number) => String(index)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        ListHeaderComponent={isPhoneLandscape ? controls : null}
        ListFooterComponent={
          items.length === 0 || isIncomplete ? (
            <ListStatus source={source} isFiltered={isFiltered} />
          ) : null
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.small },
  rows: { gap: SPACING.small },
});

export default SearchList;
