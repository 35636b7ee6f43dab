import { StyleSheet, View } from 'react-native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { CONTROL_ICONS } from '../../constants/controlIcons';
import { SPACING } from '../../constants/design';
import { useActionSummary } from '../../hooks/useActionSummary';
import type { ControlFieldProps } from './controlFieldProps';
import { CONTROL_PRESETS, WIDGET_ICONS } from './controlPresets';
import { getControlName } from './describeControl';

interface SelectionBarProps extends ControlFieldProps {
  /** Adds an Edit button, where the inspector is not already in view. */
  onEdit?(): void;
}

/** Names the selected control and offers its commands. */
const SelectionBar = ({ editor, control, onEdit }: SelectionBarProps) => {
  const { t } = useTranslation();
  const { type, widget, action, icon = '' } = control;
  const summary = useActionSummary(action);
  const isActionMissing = !action && !widget;
  const typeName = t(`layoutEditor.type.${type}`);
  const typeIcon = widget ? WIDGET_ICONS[widget] : CONTROL_PRESETS[type].icon;
  const actionName = action ? summary.title : t('layoutEditor.noAction');
  return (
    <View style={styles.bar}>
      <IconTile icon={CONTROL_ICONS[icon] ?? typeIcon} tone={control.tint} />
      <View style={styles.labels}>
        <Text variant="rowTitle" numberOfLines={1}>
          {getControlName(t, control)}
        </Text>
        <Text
          variant="caption"
          tone={isActionMissing ? 'warning' : 'secondary'}
          numberOfLines={1}
        >
          {widget ? typeName : `${typeName} · ${actionName}`}
        </Text>
      </View>
      {onEdit && (
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          tone="accent"
          onPress={onEdit}
        />
      )}
      <IconButton
        icon={Copy}
        label={t('common.duplicate')}
        onPress={() => editor.duplicateControl(control)}
      />
      <IconButton
        icon={Trash2}
        label={t('common.delete')}
        tone="danger"
        onPress={() => editor.deleteControl(control)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -SPACING.small,
  },
  labels: { flex: 1, alignItems: 'flex-start', marginStart: SPACING.gap },
});

export default SelectionBar;
