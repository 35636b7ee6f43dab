import AppWindow from 'lucide-react-native/icons/app-window';
import Cloud from 'lucide-react-native/icons/cloud';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Toggle from '../../components/Toggle';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectAllowsOnlineRecognition,
  selectKeyCommands,
  selectMacroCommands,
} from '../../store/voice/selectors';
import { setAllowsOnlineRecognition } from '../../store/voice/settingsSlice';
import type { SpokenCommand } from '../../types/voiceCommand';

const EXAMPLE_COUNT = 3;

/** The commands that need no set-up, with examples from the user's own deck, and the privacy setting. */
const VoiceGuide = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // A spoken command cannot keep a key down.
  const keyCommands = useAppSelector(selectKeyCommands).filter(
    ({ control }) => control.behavior !== 'hold',
  );
  const macroCommands = useAppSelector(selectMacroCommands);
  const allowsOnline = useAppSelector(selectAllowsOnlineRecognition);
  const formatExamples = (commands: SpokenCommand[]) =>
    commands
      .filter(({ name }) => name !== '')
      .slice(0, EXAMPLE_COUNT)
      .map(({ name }) => t('voice.quoted', { text: name }))
      .join(' · ');

  return (
    <>
      <Section label={t('voice.guide.title')}>
        <ListRow
          icon={LayoutGrid}
          tone="blue"
          title={t('voice.guide.keys')}
          subtitle={formatExamples(keyCommands)}
        />
        <ListRow
          icon={Workflow}
          tone="purple"
          title={t('voice.guide.macros')}
          subtitle={formatExamples(macroCommands)}
        />
        <ListRow
          icon={AppWindow}
          tone="orange"
          title={t('voice.guide.apps')}
          subtitle={t('voice.quoted', { text: t('voice.guide.launchExample') })}
        />
      </Section>
      <Section label={t('voice.privacy.title')}>
        <ListRow
          icon={allowsOnline ? Cloud : ShieldCheck}
          tone="green"
          title={t('voice.privacy.online')}
          subtitle={t(
            allowsOnline ? 'voice.privacy.allowed' : 'voice.privacy.refused',
          )}
          trailing={
            <Toggle
              label={t('voice.privacy.online')}
              isOn={allowsOnline}
              onChange={isOn => dispatch(setAllowsOnlineRecognition(isOn))}
            />
          }
        />
      </Section>
    </>
  );
};

export default VoiceGuide;
