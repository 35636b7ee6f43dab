import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import CommandTile from '../../components/CommandTile';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import { CONTROL_ICONS } from '../../constants/controlIcons';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectPluginControls } from '../../store/plugins/selectors';
import {
  DECK_WIDGET_KINDS,
  type Cell,
  type ControlTemplate,
} from '../../types/layout';
import { CONTROL_PRESETS, WIDGET_ICONS } from './controlPresets';

interface AddControlSheetProps {
  /** The free cell that was tapped. The sheet is closed while this is null. */
  cell: Cell | null;
  onAdd(template: ControlTemplate, cell: Cell): void;
  onClose(): void;
}

const TYPE_ROWS = [
  ['key', 'sceneKey'],
  ['knob', 'slider', 'pad'],
] as const;

const AddControlSheet = ({ cell, onAdd, onClose }: AddControlSheetProps) => {
  const { t } = useTranslation();
  const pluginControls = useAppSelector(selectPluginControls);
  const addControl = (template: Omit<ControlTemplate, 'w' | 'h'>) => {
    onClose();
    if (cell) {
      onAdd({ ...template, ...CONTROL_PRESETS[template.type].span }, cell);
    }
  };
  return (
    <Sheet
      isOpen={cell !== null}
      title={t('layoutEditor.add.title')}
      onClose={onClose}
    >
      <Section label={t('layoutEditor.add.controls')}>
        {TYPE_ROWS.map(types => (
          <View key={types[0]} style={styles.row}>
            {types.map(type => (
              <CommandTile
                key={type}
                icon={CONTROL_PRESETS[type].icon}
                tone={CONTROL_PRESETS[type].tone}
                label={t(`layoutEditor.type.${type}`)}
                isDashed
                onPress={() => addControl({ type, label: '' })}
              />
            ))}
          </View>
        ))}
      </Section>
      <Section label={t('layoutEditor.add.widgets')}>
        <View style={styles.row}>
          {DECK_WIDGET_KINDS.map(widget => {
            const label = t(`layoutEditor.widget.${widget}`);
            return (
              <CommandTile
                key={widget}
                icon={WIDGET_ICONS[widget]}
                label={label}
                isDashed
                onPress={() => addControl({ type: 'widget', widget, label })}
              />
            );
          })}
        </View>
      </Section>
      {pluginControls.length > 0 && (
        <Section label={t('layoutEditor.add.plugins')}>
          {pluginControls.map(({ pluginName, control }, index) => (
            <ListRow
              key={index}
              icon={
                CONTROL_ICONS[control.icon ?? ''] ??
                CONTROL_PRESETS[control.type].icon
              }
              tone={control.tint}
              title={control.label}
              subtitle={`${pluginName} · ${t(
                `layoutEditor.type.${control.type}`,
              )}`}
              trailing={null}
              onPress={() => addControl(control)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
});

export default AddControlSheet;
