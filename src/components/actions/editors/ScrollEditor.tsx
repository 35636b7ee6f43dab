import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../Section';
import SegmentedControl from '../../SegmentedControl';
import { DEFAULT_SCROLL_AMOUNT, listScrollActions } from '../presetActions';
import PresetList from './PresetList';
import type { EditorProps } from './types';

const AMOUNTS = [1, DEFAULT_SCROLL_AMOUNT, 5, 10, 25, 50];

const ScrollEditor = (props: EditorProps) => {
  const { usage, draft, onChange } = props;
  const { t, i18n } = useTranslation();
  const pressPayload =
    draft && 'direction' in draft.payload ? draft.payload : undefined;
  const [amount, setAmount] = useState(
    pressPayload?.amount ?? DEFAULT_SCROLL_AMOUNT,
  );

  const handleAmountChange = (selected: number) => {
    setAmount(selected);
    if (pressPayload) {
      onChange({
        kind: 'scroll',
        payload: { ...pressPayload, amount: selected },
      });
    }
  };

  return (
    <>
      <PresetList {...props} actions={listScrollActions(amount)} />
      {!['knob', 'slider', 'pad'].includes(usage) && (
        <Section label={t('actions.scroll.amount')}>
          <SegmentedControl
            label={t('actions.scroll.amount')}
            options={AMOUNTS.map(value => ({
              value,
              label: value.toLocaleString(i18n.language),
            }))}
            value={amount}
            onChange={handleAmountChange}
          />
        </Section>
      )}
    </>
  );
};

export default ScrollEditor;
