import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/design';
import type { Plugin } from '../../types/plugin';
import Card from '../Card';
import Text from '../Text';
import PluginIcon from './PluginIcon';

interface PluginOverviewProps {
  plugin: Plugin;
}

const PluginOverview = ({
  plugin: { name, version, description, icon },
}: PluginOverviewProps) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <PluginIcon name={icon} size={56} />
      <View style={styles.labels}>
        <Text variant="panelTitle">{name}</Text>
        <Text variant="caption" tone="secondary">
          {t('plugins.version', { version })}
        </Text>
        {description ? <Text>{description}</Text> : null}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.card },
  labels: { flex: 1, alignItems: 'flex-start', gap: 2 },
});

export default PluginOverview;
