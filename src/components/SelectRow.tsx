import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { SPACING } from '../constants/design';
import type { Option } from '../types/common';
import type { ToneName } from '../utils/tokens';
import Icon from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

interface SelectRowProps<Value> {
  title: string;
  icon: LucideIcon;
  tone: ToneName;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
const SelectRow = <Value,>({
  title,
  icon,
  tone,
  options,
  value,
  onChange,
}: SelectRowProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View style={styles.options}>
          {options.map(option => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              isSelected={option === selectedOption}
              trailing={
                option === selectedOption ? (
                  <Icon icon={Check} tone="accent" />
                ) : null
              }
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  options: { gap: SPACING.small },
});

export default SelectRow;
