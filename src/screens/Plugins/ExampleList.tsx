import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import PluginIcon from '../../components/plugins/PluginIcon';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useComputerQuery } from '../../hooks/useComputerQuery';
import { selectPlugins } from '../../store/plugins/selectors';
import type { Plugin, PluginSource } from '../../types/plugin';
import QueryContent from './QueryContent';

interface ExampleListProps {
  onSelect(source: PluginSource): void;
}

/** The companion's example plugins that are not installed yet. */
const ExampleList = ({ onSelect }: ExampleListProps) => {
  const { t } = useTranslation();
  const installedIds = useAppSelector(selectPlugins).map(({ id }) => id);
  const query = useComputerQuery('pluginExamples');

  const renderExamples = (examples: Plugin[]) => {
    const available = examples.filter(({ id }) => !installedIds.includes(id));
    if (available.length === 0) {
      return <Text tone="secondary">{t('plugins.install.allInstalled')}</Text>;
    }
    return available.map(({ id, name, description, icon }) => (
      <ListRow
        key={id}
        title={name}
        subtitle={description}
        leading={<PluginIcon name={icon} />}
        onPress={() => onSelect({ example: id })}
      />
    ));
  };

  return <QueryContent {...query}>{renderExamples}</QueryContent>;
};

export default ExampleList;
