import { StyleSheet } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import PluginIcon from '../../components/plugins/PluginIcon';
import Touchable from '../../components/Touchable';
import type { Plugin } from '../../types/plugin';
import ControlPreviews from './ControlPreviews';

interface PluginCardProps {
  plugin: Plugin;
  subtitle?: string;
  subtitleTone?: 'warning' | 'secondary';
  /** Shows what a press leads to. */
  trailingIcon: LucideIcon;
  onPress(): void;
}

const PluginCard = ({
  plugin,
  subtitle,
  subtitleTone,
  trailingIcon,
  onPress,
}: PluginCardProps) => (
  <Touchable pressedScale={0.98} onPress={() => onPress()}>
    <Card style={styles.card}>
      <ListRow
        title={plugin.name}
        subtitle={subtitle}
        subtitleTone={subtitleTone}
        leading={<PluginIcon name={plugin.icon} />}
        trailing={<Icon icon={trailingIcon} tone="secondary" />}
        style={styles.heading}
      />
      {plugin.controls.length > 0 && <ControlPreviews plugin={plugin} />}
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  card: { gap: 12 },
  heading: {
    minHeight: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 0,
  },
});

export default PluginCard;
