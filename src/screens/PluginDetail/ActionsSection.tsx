import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import PluginIcon from '../../components/plugins/PluginIcon';
import Section from '../../components/Section';
import Text from '../../components/Text';
import type { PluginAction } from '../../types/plugin';

interface ActionsSectionProps {
  actions: PluginAction[];
}

const ActionsSection = ({ actions }: ActionsSectionProps) => {
  const { t } = useTranslation();
  return (
    <Section label={t('plugins.actions.title')}>
      {actions.map(({ id, name, icon, range }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={t(
            range ? 'plugins.actions.value' : 'plugins.actions.press',
          )}
          leading={<PluginIcon name={icon} />}
        />
      ))}
      <Text variant="caption" tone="secondary">
        {t('plugins.actions.hint')}
      </Text>
    </Section>
  );
};

export default ActionsSection;
