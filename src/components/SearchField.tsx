import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../constants/design';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  style?: StyleProp<ViewStyle>;
  onChange(query: string): void;
}

const SearchField = ({
  placeholder,
  value,
  style,
  onChange,
}: SearchFieldProps) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      placeholder={placeholder}
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={18} tone="secondary" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label={t('common.clear')}
              tone="secondary"
              onPress={() => onChange('')}
            />
          </View>
        )
      }
      style={style}
      onChangeText={onChange}
    />
  );
};

const styles = StyleSheet.create({
  clearButton: { marginEnd: -SPACING.card },
});

export default SearchField;
