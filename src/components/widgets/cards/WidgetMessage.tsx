import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import { SPACING } from '../../../constants/design';
import Icon from '../../Icon';
import { WIDGET_APPEARANCE } from '../widgetAppearance';
import WidgetText, { WidgetScaleContext } from '../WidgetText';
import { getContentSize, type WidgetProps } from './WidgetCard';

export interface WidgetStatus {
  icon: LucideIcon;
  message: string;
}

const MIN_INLINE_WIDTH = 200;
const MIN_STACKED_HEIGHT = 84;

/** Says why a card has no value. A card that is both narrow and low omits the icon. */
const WidgetMessage = ({ cell, icon, message }: WidgetProps & WidgetStatus) => {
  const scale = useContext(WidgetScaleContext);
  const { width, height } = getContentSize(cell);
  const isStacked = height >= MIN_STACKED_HEIGHT;
  return (
    <View
      style={[
        styles.container,
        !isStacked && styles.inline,
        { gap: SPACING.small * scale },
      ]}
    >
      {(isStacked || width >= MIN_INLINE_WIDTH) && (
        <Icon
          icon={icon}
          size={22 * scale}
          tone={WIDGET_APPEARANCE[cell.kind].tone ?? 'secondary'}
        />
      )}
      <WidgetText size={13} numberOfLines={4} style={styles.message}>
        {message}
      </WidgetText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  inline: { flexDirection: 'row' },
  message: { flexShrink: 1, textAlign: 'center' },
});

export default WidgetMessage;
