import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import { SPACING } from '../constants/design';
import { useWindowLayout } from '../hooks/useWindowLayout';
import type { ToneName } from '../utils/tokens';
import Icon from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

export interface MenuSheetItem {
  label: string;
  icon: LucideIcon;
  tone?: ToneName;
  isDisabled?: boolean;
  onSelect(): void;
}

interface MenuSheetProps {
  isOpen: boolean;
  title: string;
  items: MenuSheetItem[];
  /** Also called before an item's onSelect. */
  onClose(): void;
  /** Shown above the items. */
  children?: ReactNode;
}

const MenuSheet = ({
  isOpen,
  title,
  items,
  onClose,
  children,
}: MenuSheetProps) => {
  // A phone in landscape has the height for four rows.
  const hasTwoColumns = useWindowLayout().isPhoneLandscape;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      {children}
      <View style={[styles.items, hasTwoColumns && styles.columns]}>
        {items.map(({ label, icon, tone, isDisabled, onSelect }) => (
          <View key={label} style={hasTwoColumns && styles.cell}>
            <ListRow
              title={label}
              leading={<Icon icon={icon} tone={tone} />}
              trailing={null}
              isDisabled={isDisabled}
              onPress={() => {
                onClose();
                onSelect();
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  items: { gap: SPACING.small },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: '40%' },
});

export default MenuSheet;
