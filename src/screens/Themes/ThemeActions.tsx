import { StyleSheet, View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { CONTROL_HEIGHT, RADIUS } from '../../constants/design';
import type { ThemeCommandName } from './useThemeCommands';

interface ThemeActionsProps {
  isBuiltIn: boolean;
  isActive: boolean;
  onCommand(name: ThemeCommandName): void;
}

const ThemeActions = ({
  isBuiltIn,
  isActive,
  onCommand,
}: ThemeActionsProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {!isBuiltIn && (
        <>
          <IconButton
            icon={Trash2}
            tone="danger"
            label={t('common.delete')}
            onPress={() => onCommand('deleteTheme')}
          />
          <IconButton
            icon={Copy}
            label={t('common.duplicate')}
            onPress={() => onCommand('editCopy')}
          />
        </>
      )}
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="outlined"
            label={t(isBuiltIn ? 'themes.customize' : 'common.edit')}
            onPress={() => onCommand(isBuiltIn ? 'editCopy' : 'editTheme')}
          />
          {isActive ? (
            <Card tone="accent" style={styles.activeBadge}>
              <Icon icon={CircleCheck} size={18} tone="accent" />
              <Text variant="button" tone="accent" style={styles.activeLabel}>
                {t('themes.inUse')}
              </Text>
            </Card>
          ) : (
            <Button
              label={t('themes.apply')}
              onPress={() => onCommand('applyTheme')}
            />
          )}
        </ButtonRow>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  buttons: { flex: 1 },
  activeBadge: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: RADIUS.control,
  },
  activeLabel: { flexShrink: 1 },
});

export default ThemeActions;
