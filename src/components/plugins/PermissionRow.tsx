import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TFunction } from 'i18next';
import Globe from 'lucide-react-native/icons/globe';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Network from 'lucide-react-native/icons/network';
import Type from 'lucide-react-native/icons/type';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/design';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { PluginPermission } from '../../types/plugin';
import Card from '../Card';
import IconTile from '../IconTile';
import Text from '../Text';

interface PermissionRowProps {
  permission: PluginPermission;
  isHighlighted?: boolean;
  trailing?: ReactNode;
}

const PERMISSION_ICONS = {
  network: Network,
  shortcut: Keyboard,
  text: Type,
  open: Globe,
  automation: WandSparkles,
};

export function describePermission(
  t: TFunction,
  { kind, host }: PluginPermission,
): string {
  return kind === 'network' && !host
    ? t('plugins.permissions.networkUnset')
    : t(`plugins.permissions.${kind}`, { host });
}

/** A permission with its reason. Unlike a ListRow it never truncates, which could hide the end of a host. */
const PermissionRow = ({
  permission,
  isHighlighted,
  trailing,
}: PermissionRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={[styles.row, isHighlighted && styles.highlighted]}>
      <IconTile
        icon={PERMISSION_ICONS[permission.kind]}
        tone={permission.granted ? 'accent' : 'neutral'}
      />
      <View style={styles.labels}>
        <Text variant="rowTitle" style={styles.text}>
          {describePermission(t, permission)}
        </Text>
        <Text variant="caption" tone="secondary" style={styles.text}>
          {permission.reason}
        </Text>
      </View>
      {trailing}
    </Card>
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingVertical: 12,
  },
  highlighted: { borderColor: tones.accent.foreground },
  labels: { flex: 1, alignItems: 'flex-start', gap: 2 },
  text: { maxWidth: '100%' },
}));

export default PermissionRow;
