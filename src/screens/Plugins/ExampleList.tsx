import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useComputerQuery } from '../../hooks/useComputerQuery';
import { selectPlugins } from '../../store/plugins/selectors';
import type { Plugin, PluginSource } from '../../types/plugin';
import PluginCard from './PluginCard';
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
    return available.map(example => (
      <PluginCard
        key={example.id}
        plugin={example}
        subtitle={example.description}
        trailingIcon={Download}
        onPress={() => onSelect({ example: example.id })}
      />
    ));
  };

  return <QueryContent {...query}>{renderExamples}</QueryContent>;
};

export default ExampleList;
