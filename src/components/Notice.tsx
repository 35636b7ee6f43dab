import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/design';
import type { ToneName } from '../utils/tokens';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface NoticeProps {
  message: string;
  tone?: ToneName;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A one-line report of what happened, with the next action beside it. */
const Notice = ({
  message,
  tone = 'warning',
  icon = CircleAlert,
  action,
  style,
}: NoticeProps) => (
  <Card
    role="alert"
    aria-live="polite"
    tone={tone}
    style={[styles.notice, style]}
  >
    <Icon icon={icon} size={18} tone={tone} />
    <View style={styles.message}>
      <Text variant="caption" tone={tone}>
        {message}
      </Text>
    </View>
    {action && (
      <Touchable onPress={() => action.onPress()} style={styles.action}>
        <Text
          variant="label"
          tone={tone === 'neutral' ? 'accent' : 'neutral'}
          style={styles.actionLabel}
        >
          {action.label}
        </Text>
      </Touchable>
    )}
  </Card>
);

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 0,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, alignItems: 'flex-start', paddingVertical: SPACING.gap },
  action: {
    maxWidth: '40%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'center' },
});

export default Notice;
