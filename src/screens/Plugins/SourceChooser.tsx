import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import SegmentedControl from '../../components/SegmentedControl';
import { SPACING } from '../../constants/design';
import { describeFailure } from '../../i18n/describeFailure';
import ExampleList from './ExampleList';
import FileList from './FileList';
import LinkForm from './LinkForm';
import type { PluginInstaller } from './usePluginInstaller';

interface SourceChooserProps {
  installer: PluginInstaller;
}

const TABS = ['examples', 'file', 'link'] as const;
const TAB_COMPONENTS = {
  examples: ExampleList,
  file: FileList,
  link: LinkForm,
};

const SourceChooser = ({
  installer: { isBusy, failure, showSources, reviewSource },
}: SourceChooserProps) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('examples');
  const TabComponent = TAB_COMPONENTS[tab];
  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('plugins.install.source')}
        options={TABS.map(value => ({
          value,
          label: t(`plugins.install.tabs.${value}`),
        }))}
        value={tab}
        onChange={selected => {
          setTab(selected);
          showSources();
        }}
      />
      {isBusy && <LoadingState message={t('plugins.install.reading')} />}
      {failure && (
        <Notice
          tone="danger"
          message={
            failure.error === 'invalid'
              ? t('plugins.install.invalid', { detail: failure.detail })
              : describeFailure(t, failure)
          }
        />
      )}
      <TabComponent onSelect={reviewSource} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
});

export default SourceChooser;
