import { StyleSheet, View } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import { SPACING } from '../constants/design';
import IconButton from './IconButton';
import SearchField from './SearchField';

interface SearchAddBarProps {
  placeholder: string;
  query: string;
  addLabel: string;
  onQueryChange(query: string): void;
  onAdd(): void;
}

/** The bottom bar of a list: its search field, and the button that adds an item. */
const SearchAddBar = ({
  placeholder,
  query,
  addLabel,
  onQueryChange,
  onAdd,
}: SearchAddBarProps) => (
  <View style={styles.bar}>
    <SearchField
      placeholder={placeholder}
      value={query}
      style={styles.search}
      onChange={onQueryChange}
    />
    <IconButton icon={Plus} label={addLabel} variant="filled" onPress={onAdd} />
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.gap },
  search: { flex: 1 },
});

export default SearchAddBar;
