import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/design';
import type { Macro } from '../../types/macro';
import MacroThumbnail from './MacroThumbnail';
import { useMacroUsage } from './useMacroUsage';

interface MacroRowProps {
  macro: Macro;
  onOpenMenu(macro: Macro): void;
}

const MacroRow = ({ macro, onOpenMenu }: MacroRowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { layouts, voiceCommands, isUsed } = useMacroUsage(macro.id);
  const names = [
    ...layouts.map(({ name }) => name),
    ...voiceCommands.map(({ phrase }) => t('macros.list.phrase', { phrase })),
  ].join(', ');
  const details = [
    t('macros.list.stepCount', { count: macro.steps.length }),
    isUsed ? t('macros.list.usedIn', { names }) : t('macros.list.unused'),
  ];
  return (
    <View style={styles.container}>
      <ListRow
        title={macro.name}
        subtitle={details.join(' · ')}
        leading={<MacroThumbnail steps={macro.steps} />}
        trailing={null}
        style={styles.row}
        onPress={() =>
          navigation.navigate('MacroEditor', { macroId: macro.id })
        }
      />
      <View style={styles.menuButton}>
        <IconButton
          icon={Ellipsis}
          label={t('macros.list.options', { name: macro.name })}
          tone="secondary"
          onPress={() => onOpenMenu(macro)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  row: { flexGrow: 1, paddingEnd: MIN_TOUCH_SIZE + SPACING.small },
  menuButton: { position: 'absolute', end: SPACING.tight },
});

export default MacroRow;
