import { useTranslation } from 'react-i18next';
import ActionRow from '../../components/actions/ActionRow';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import { DECK_WIDGET_KINDS } from '../../types/layout';
import ArrangeButtons from './ArrangeButtons';
import BehaviorField from './BehaviorField';
import type { ControlFieldProps } from './controlFieldProps';
import DraftTextField from './DraftTextField';
import IconField from './IconField';
import RangeFields from './RangeFields';
import TintField from './TintField';

const ControlInspector = (props: ControlFieldProps) => {
  const { t } = useTranslation();
  const { editor, control } = props;
  const { type, action } = control;

  if (type === 'widget') {
    return (
      <>
        <Section label={t('layoutEditor.widget.title')}>
          <SegmentedControl
            label={t('layoutEditor.widget.title')}
            options={DECK_WIDGET_KINDS.map(value => ({
              value,
              label: t(`layoutEditor.widget.${value}`),
            }))}
            value={control.widget ?? 'clock'}
            onChange={widget =>
              editor.editControl(control, {
                widget,
                label: t(`layoutEditor.widget.${widget}`),
              })
            }
          />
        </Section>
        <ArrangeButtons {...props} />
      </>
    );
  }

  // The deck tints only keys, and draws an icon only on keys and on knobs that show no value.
  const isKey = type === 'key' || type === 'sceneKey';
  const hasIcon = isKey || (type === 'knob' && control.max === undefined);
  const labelField = (
    <DraftTextField
      label={t('layoutEditor.field.label')}
      value={control.label}
      maxLength={MAX_LABEL_LENGTH}
      onChangeText={label => editor.editControl(control, { label }, 'label')}
    />
  );
  return (
    <>
      {hasIcon ? (
        <IconField
          icon={control.icon}
          tint={control.tint}
          onChange={icon => editor.editControl(control, { icon })}
        >
          {labelField}
        </IconField>
      ) : (
        labelField
      )}
      <Section label={t('layoutEditor.field.action')}>
        <ActionRow
          action={action}
          onPress={() => editor.setIsActionPickerOpen(true)}
        />
      </Section>
      {type === 'key' && <BehaviorField {...props} />}
      {(type === 'knob' || type === 'slider') && action && (
        <RangeFields {...props} />
      )}
      {isKey && (
        <TintField
          tint={control.tint}
          onChange={tint => editor.editControl(control, { tint })}
        />
      )}
      <ArrangeButtons {...props} />
    </>
  );
};

export default ControlInspector;
