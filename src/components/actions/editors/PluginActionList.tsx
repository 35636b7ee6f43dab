import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectPlugins } from '../../../store/plugins/selectors';
import { isActionSuitable } from '../../../utils/actions/actionUsage';
import Chip from '../../Chip';
import ChipGroup from '../../ChipGroup';
import ChoiceList from './ChoiceList';
import EmptyLibrary from './EmptyLibrary';
import type { Choice, EditorProps } from './types';

const PluginActionList = ({ usage, draft, onChange }: EditorProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plugins = useAppSelector(selectPlugins);
  const choices = plugins
    .flatMap(({ id: pluginId, actions }) =>
      actions.map(
        ({ id: actionId }): Choice => ({
          action: { kind: 'plugin', payload: { pluginId, actionId } },
        }),
      ),
    )
    .filter(({ action }) => isActionSuitable(action, usage, plugins));
  const openPlugins = () => navigation.navigate('Plugins');
  if (choices.length === 0) {
    return <EmptyLibrary kind="plugin" onAdd={openPlugins} />;
  }
  return (
    <ChoiceList
      placeholder={t('actions.plugin.search')}
      choices={choices}
      header={
        <ChipGroup>
          <Chip label={t('actions.plugin.open')} onPress={openPlugins} />
        </ChipGroup>
      }
      draft={draft}
      onChange={onChange}
    />
  );
};

export default PluginActionList;
