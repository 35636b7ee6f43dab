import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Gem from 'lucide-react-native/icons/gem';
import Info from 'lucide-react-native/icons/info';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Mic from 'lucide-react-native/icons/mic';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import Columns from '../../components/Columns';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import type { ScreenProps } from '../../types/navigation';
import ComputersSection from './ComputersSection';
import HapticsSection from './HapticsSection';
import IdleTimeoutSection from './IdleTimeoutSection';
import LanguageRow from './LanguageRow';

const SettingsScreen = ({
  navigation: { navigate },
}: ScreenProps<'Settings'>) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Columns>
          <>
            <ComputersSection />
            <Section label={t('settings.sections.deck')}>
              <ListRow
                icon={Workflow}
                tone="purple"
                title={t('settings.links.macros')}
                onPress={() => navigate('Macros')}
              />
              <ListRow
                icon={Mic}
                tone="red"
                title={t('settings.links.voiceCommands')}
                onPress={() => navigate('VoiceCommands')}
              />
              <ListRow
                icon={LayoutDashboard}
                tone="blue"
                title={t('settings.links.widgets')}
                onPress={() => navigate('Widgets')}
              />
              <ListRow
                icon={Puzzle}
                tone="orange"
                title={t('settings.links.plugins')}
                onPress={() => navigate('Plugins')}
              />
              <ListRow
                icon={ArchiveRestore}
                tone="green"
                title={t('settings.links.backup')}
                onPress={() => navigate('Backup')}
              />
            </Section>
          </>
          <>
            <HapticsSection />
            <IdleTimeoutSection />
            <Section label={t('settings.sections.general')}>
              <LanguageRow />
              <ListRow
                icon={Gem}
                tone="accent"
                title={t('settings.links.account')}
                onPress={() => navigate('Account')}
              />
              <ListRow
                icon={Info}
                title={t('settings.links.about')}
                onPress={() => navigate('About')}
              />
            </Section>
          </>
        </Columns>
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
