import { useTranslation } from 'react-i18next';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectPlugins } from '../../store/plugins/selectors';
import { KEY_BEHAVIORS } from '../../types/layout';
import { isActionSuitable } from '../../utils/actions/actionUsage';
import type { ControlFieldProps } from './controlFieldProps';
import DraftTextField from './DraftTextField';

const BehaviorField = ({ editor, control }: ControlFieldProps) => {
  const { t } = useTranslation();
  const plugins = useAppSelector(selectPlugins);
  const { action, behavior = 'press' } = control;
  const canHold = !action || isActionSuitable(action, 'holdKey', plugins);
  return (
    <Section label={t('layoutEditor.behavior.title')}>
      <SegmentedControl
        label={t('layoutEditor.behavior.title')}
        options={KEY_BEHAVIORS.filter(value => value !== 'hold' || canHold).map(
          value => ({
            value,
            label: t(`layoutEditor.behavior.${value}`),
          }),
        )}
        value={behavior}
        onChange={value => editor.editControl(control, { behavior: value })}
      />
      <Text variant="caption" tone="secondary">
        {t(`layoutEditor.behaviorHint.${behavior}`)}
      </Text>
      {behavior === 'toggle' && (
        <DraftTextField
          label={t('layoutEditor.toggle.name')}
          hint={t('layoutEditor.toggle.hint')}
          placeholder={control.label}
          value={control.toggleName ?? ''}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={toggleName =>
            editor.editControl(control, { toggleName }, 'toggleName')
          }
        />
      )}
    </Section>
  );
};

export default BehaviorField;
