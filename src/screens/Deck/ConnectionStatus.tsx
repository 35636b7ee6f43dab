import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../hooks/createThemedStyles';

interface ConnectionStatusProps {
  /** The text after the dot. */
  children: ReactNode;
}

const DOT_SIZE = 8;

const ConnectionStatus = ({ children }: ConnectionStatusProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <View
        accessible
        role="img"
        aria-label={t('deck.connected')}
        testID="connection-dot"
        style={styles.dot}
      />
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(({ tones }) => ({
  status: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    // A theme's accent can be red, which would read as a fault.
    backgroundColor: tones.green.foreground,
  },
}));

export default ConnectionStatus;
