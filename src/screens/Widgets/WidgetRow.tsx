import { Pressable, StyleSheet, View } from 'react-native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Toggle from '../../components/Toggle';
import { WIDGET_APPEARANCE } from '../../components/widgets/widgetAppearance';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectMissingSetting } from '../../store/widgets/selectors';
import type { WidgetKind } from '../../types/widget';

interface WidgetRowProps {
  kind: WidgetKind;
  isEnabled: boolean;
  isDragged: boolean;
  onToggle(isEnabled: boolean): void;
  onDragStart(): void;
  /** Reorders without a drag, for screen readers. */
  onMove(offset: -1 | 1): void;
}

const WidgetRow = ({
  kind,
  isEnabled,
  isDragged,
  onToggle,
  onDragStart,
  onMove,
}: WidgetRowProps) => {
  const { t } = useTranslation();
  const missingSetting = useAppSelector(state =>
    isEnabled ? selectMissingSetting(state, kind) : null,
  );
  const name = t(`widgets.${kind}.name`);
  return (
    <ListRow
      {...WIDGET_APPEARANCE[kind]}
      title={name}
      subtitle={
        missingSetting
          ? t(`widgets.list.missing.${missingSetting}`)
          : t(`widgets.${kind}.description`)
      }
      subtitleTone={missingSetting ? 'warning' : 'secondary'}
      isSelected={isDragged}
      style={styles.row}
      trailing={
        <View style={styles.controls}>
          <Toggle label={name} isOn={isEnabled} onChange={onToggle} />
          <Pressable
            testID="drag-handle"
            role="button"
            aria-label={t('widgets.list.reorder', { name })}
            accessibilityActions={[
              { name: 'moveUp', label: t('widgets.list.moveUp') },
              { name: 'moveDown', label: t('widgets.list.moveDown') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
            }
            onPressIn={onDragStart}
            style={styles.handle}
          >
            <Icon icon={GripVertical} size={18} tone="secondary" />
          </Pressable>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  row: {
    marginBottom: SPACING.small,
    paddingVertical: SPACING.gap,
    paddingEnd: 0,
  },
  controls: { flexDirection: 'row' },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default WidgetRow;
