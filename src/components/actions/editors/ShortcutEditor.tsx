import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ActionSchema } from '../../../types/action';
import type { ActionUsage } from '../../../utils/actions/actionUsage';
import { formatShortcut } from '../../../utils/actions/shortcut';
import LeftToRight from '../../LeftToRight';
import SegmentedControl from '../../SegmentedControl';
import ShortcutRecorder from '../ShortcutRecorder';
import type { KindEditorProps } from './types';

type Direction = 'decrease' | 'increase' | 'left' | 'right' | 'up' | 'down';

/** The payload fields of the controls that have one shortcut for each direction. */
const DIRECTIONS_BY_USAGE: Partial<Record<ActionUsage, Direction[]>> = {
  knob: ['decrease', 'increase'],
  slider: ['decrease', 'increase'],
  pad: ['left', 'right', 'up', 'down'],
};

const ShortcutEditor = ({
  usage,
  draft,
  buttons,
  onChange,
}: KindEditorProps) => {
  const { t } = useTranslation();
  const directions = DIRECTIONS_BY_USAGE[usage];
  const [field, setField] = useState<string>(directions?.[0] ?? 'keys');
  const [shortcuts, setShortcuts] = useState<Record<string, string>>(
    draft?.kind === 'shortcut'
      ? draft.payload
      : Object.fromEntries((directions ?? ['keys']).map(name => [name, ''])),
  );

  const handleChange = (shortcut: string) => {
    const payload = { ...shortcuts, [field]: shortcut };
    setShortcuts(payload);
    const parsed = v.safeParse(ActionSchema, { kind: 'shortcut', payload });
    onChange(parsed.success ? parsed.output : null);
  };

  return (
    <>
      {directions && (
        <LeftToRight>
          <SegmentedControl<string>
            label={t('actions.shortcut.direction')}
            options={directions.map(direction => ({
              value: direction,
              label: [
                t(`actions.shortcut.${direction}`),
                formatShortcut(shortcuts[direction]) ||
                  t('actions.shortcut.unset'),
              ].join('\n'),
            }))}
            value={field}
            onChange={setField}
          />
        </LeftToRight>
      )}
      <ShortcutRecorder
        key={field}
        shortcut={shortcuts[field]}
        buttons={buttons}
        onChange={handleChange}
      />
    </>
  );
};

export default ShortcutEditor;
