import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '../../components/SegmentedControl';
import { CONDITION_FIELDS, type Condition } from '../../types/macro';
import FrontAppField from './FrontAppField';
import ToggleField from './ToggleField';

interface ConditionFieldProps {
  condition: Condition;
  onChange(condition: Condition): void;
}

const ConditionField = ({ condition, onChange }: ConditionFieldProps) => {
  const { t } = useTranslation();
  // Switching to the other field and back restores what was entered.
  const [previousCondition, setPreviousCondition] = useState(condition);

  const handleFieldChange = (field: Condition['field']) => {
    if (field !== condition.field) {
      setPreviousCondition(condition);
      onChange(
        previousCondition.field === field
          ? previousCondition
          : { field, equals: '' },
      );
    }
  };

  return (
    <>
      <SegmentedControl
        label={t('macros.condition.label')}
        options={CONDITION_FIELDS.map(value => ({
          value,
          label: t(`macros.condition.${value}.option`),
        }))}
        value={condition.field}
        onChange={handleFieldChange}
      />
      {condition.field === 'frontApp' ? (
        <FrontAppField condition={condition} onChange={onChange} />
      ) : (
        <ToggleField
          toggleName={condition.equals}
          onChange={equals => onChange({ field: 'toggle', equals })}
        />
      )}
    </>
  );
};

export default ConditionField;
