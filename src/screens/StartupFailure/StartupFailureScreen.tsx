import { StyleSheet, View } from 'react-native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ThemeProvider from '../../components/ThemeProvider';
import { SPACING } from '../../constants/design';
import { BLACK, TINT_HUES, WHITE } from '../../constants/palette';
import { i18n } from '../../i18n';
import type { Theme } from '../../types/theme';

interface StartupFailureScreenProps {
  onRetry(): void;
}

/** This screen appears when the theme files may not have loaded. */
const STARTUP_THEME: Theme = {
  id: 'startup',
  name: 'Startup',
  builtIn: true,
  colors: {
    bg: BLACK,
    key: BLACK,
    keyText: WHITE,
    accent: TINT_HUES.dark.green,
  },
  shape: 'rounded',
  font: 'Inter',
  material: 'flat',
  version: 1,
};

const StartupFailureScreen = ({ onRetry }: StartupFailureScreenProps) => {
  const { t } = useTranslation(undefined, { i18n });
  return (
    <ThemeProvider theme={STARTUP_THEME}>
      <View style={styles.screen}>
        <EmptyState
          icon={HardDrive}
          tone="warning"
          title={t('common.startup.title')}
          message={t('common.startup.message')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </View>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.gutter,
    backgroundColor: BLACK,
  },
});

export default StartupFailureScreen;
