import type { ComponentType } from 'react';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ActionKind } from '../../../types/action';
import {
  APP_COMMAND_ACTIONS,
  POINTER_ACTIONS,
  VOLUME_ACTIONS,
} from '../presetActions';
import AutomationEditor from './AutomationEditor';
import ClickTextEditor from './ClickTextEditor';
import LaunchEditor from './LaunchEditor';
import MacroList from './MacroList';
import MenuEditor from './MenuEditor';
import PluginActionList from './PluginActionList';
import PresetList from './PresetList';
import SceneEditor from './SceneEditor';
import ScrollEditor from './ScrollEditor';
import ShortcutEditor from './ShortcutEditor';
import type { KindEditorProps } from './types';

interface KindEditor {
  Editor: ComponentType<KindEditorProps>;
  /** The size of the sheet. A `full` editor scrolls itself. */
  size: 'content' | 'full';
}

export const KIND_EDITORS: Record<ActionKind, KindEditor> = {
  shortcut: { size: 'content', Editor: ShortcutEditor },
  menu: { size: 'full', Editor: MenuEditor },
  scroll: { size: 'content', Editor: ScrollEditor },
  launch: { size: 'full', Editor: LaunchEditor },
  scene: { size: 'full', Editor: SceneEditor },
  clickText: { size: 'content', Editor: ClickTextEditor },
  automation: { size: 'full', Editor: AutomationEditor },
  macro: { size: 'full', Editor: MacroList },
  plugin: { size: 'full', Editor: PluginActionList },
  volume: {
    size: 'content',
    Editor: props => <PresetList {...props} actions={VOLUME_ACTIONS} />,
  },
  pointer: {
    size: 'content',
    Editor: props => <PresetList {...props} actions={POINTER_ACTIONS} />,
  },
  appCommand: {
    size: 'full',
    Editor: props => (
      <BottomSheetScrollView>
        <PresetList {...props} actions={APP_COMMAND_ACTIONS} />
      </BottomSheetScrollView>
    ),
  },
};
