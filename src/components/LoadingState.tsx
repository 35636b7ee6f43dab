import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../constants/design';
import { useTokens } from '../hooks/useTokens';
import Text from './Text';

interface LoadingStateProps {
  message?: string;
}

const LoadingState = ({ message }: LoadingStateProps) => {
  const { t } = useTranslation();
  const { accent } = useTokens().tones;
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator color={accent.foreground} />
      <Text tone="secondary" style={styles.message}>
        {message ?? t('common.loading')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.section,
  },
  message: { textAlign: 'center' },
});

export default LoadingState;
