import { useState } from 'react';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { describeFailure } from '../../i18n/describeFailure';
import { selectPluginById } from '../../store/plugins/selectors';
import type { ScreenProps } from '../../types/navigation';
import PluginEditor from './PluginEditor';

const PluginDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'PluginDetail'>) => {
  const { pluginId, permissionKey } = route.params;
  const { t } = useTranslation();
  const { link } = useRuntime();
  const showToast = useToast();
  const plugin = useAppSelector(state => selectPluginById(state, pluginId));
  const [isConfirming, setIsConfirming] = useState(false);

  const handleRemove = async () => {
    setIsConfirming(false);
    const result = await link.request({ t: 'pluginRemove', pluginId });
    if (result.ok) {
      navigation.goBack();
    } else {
      showToast({ message: describeFailure(t, result) });
    }
  };

  return (
    <>
      {plugin ? (
        <PluginEditor
          key={pluginId}
          plugin={plugin}
          highlightedPermissionKey={permissionKey}
          onRemove={() => setIsConfirming(true)}
        />
      ) : (
        <Screen title={t('plugins.title')}>
          <EmptyState
            icon={Puzzle}
            title={t('plugins.missing.title')}
            message={t('plugins.missing.message')}
          >
            <Button label={t('common.back')} onPress={navigation.goBack} />
          </EmptyState>
        </Screen>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('plugins.remove.title')}
        message={t('plugins.remove.message')}
        confirmLabel={t('plugins.remove.label')}
        onConfirm={handleRemove}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default PluginDetailScreen;
