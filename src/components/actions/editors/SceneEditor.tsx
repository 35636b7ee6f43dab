import { useState } from 'react';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../types/action';
import SegmentedControl from '../../SegmentedControl';
import { OBS_ACTIONS } from '../presetActions';
import AudioInputList from './AudioInputList';
import PresetList from './PresetList';
import SceneList from './SceneList';
import type { EditorProps } from './types';

const TABS = ['scenes', 'audio', 'commands'] as const;

function findTab(action: Action | null): (typeof TABS)[number] {
  if (!action || !('command' in action.payload)) {
    return 'scenes';
  }
  return 'input' in action.payload ? 'audio' : 'commands';
}

const SceneEditor = (props: EditorProps) => {
  const { usage, draft, onChange } = props;
  const { t } = useTranslation();
  const [tab, setTab] = useState(findTab(draft));
  if (usage === 'sceneKey') {
    return <SceneList {...props} />;
  }
  if (usage === 'knob' || usage === 'slider') {
    return <AudioInputList {...props} command="volume" />;
  }
  return (
    <>
      <SegmentedControl
        label={t('actions.scene.type')}
        options={TABS.map(value => ({
          value,
          label: t(`actions.scene.${value}`),
        }))}
        value={tab}
        onChange={selected => {
          setTab(selected);
          onChange(selected === tab ? draft : null);
        }}
      />
      {tab === 'scenes' && <SceneList {...props} />}
      {tab === 'audio' && <AudioInputList {...props} command="toggleMute" />}
      {tab === 'commands' && (
        <BottomSheetScrollView>
          <PresetList {...props} actions={OBS_ACTIONS} />
        </BottomSheetScrollView>
      )}
    </>
  );
};

export default SceneEditor;
