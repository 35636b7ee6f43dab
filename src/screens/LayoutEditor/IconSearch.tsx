import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/SearchField';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { selectBuiltInLayouts } from '../../store/layouts/selectors';
import { searchIcons } from '../../utils/layouts/iconSearch';
import IconChoice from './IconChoice';

interface IconSearchProps {
  /** The empty name stands for no icon. */
  selectedName: string;
  onSelect(name: string): void;
}

const MIN_CHOICE_SIZE = 54;

const IconSearch = ({ selectedName, onSelect }: IconSearchProps) => {
  const { t } = useTranslation();
  const builtInLayouts = useAppSelector(selectBuiltInLayouts);
  const [size, handleLayout] = useMeasuredSize();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const names = useMemo(() => {
    const matches = searchIcons(deferredQuery, builtInLayouts);
    return deferredQuery === ''
      ? [...new Set(['', selectedName, ...matches])]
      : matches;
  }, [deferredQuery, builtInLayouts, selectedName]);
  const columnCount = Math.floor((size?.width ?? 0) / MIN_CHOICE_SIZE);
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <SearchField
        placeholder={t('layoutEditor.icon.search')}
        value={query}
        onChange={setQuery}
      />
      {size && (
        <BottomSheetFlatList<string>
          key={columnCount}
          data={names}
          numColumns={columnCount}
          keyExtractor={(name: string) => name}
          keyboardShouldPersistTaps="handled"
          windowSize={5}
          renderItem={({ item }: { item: string }) => (
            <IconChoice
              name={item}
              size={size.width / columnCount}
              isSelected={item === selectedName}
              onPress={onSelect}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('layoutEditor.icon.emptyTitle')}
              message={t('layoutEditor.icon.emptyMessage')}
            />
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.small },
});

export default IconSearch;
