import { useContext } from 'react';
import { View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { MAX_COLUMN_WIDTH, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useAppSelector } from '../hooks/useAppSelector';
import { CurrentToastContext, useToast } from '../hooks/useToast';
import { selectHasUnsavedRecords } from '../store/persistence/slice';
import Notice from './Notice';

/** The toast and the failed-save report, which float above a screen's bottom bar. */
const ScreenMessages = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useContext(CurrentToastContext);
  const showToast = useToast();
  const hasUnsavedRecords = useAppSelector(selectHasUnsavedRecords);
  const isFocused = useIsFocused();
  if (!isFocused || (!toast && !hasUnsavedRecords)) {
    return null;
  }

  const handleAction = () => {
    showToast(null);
    toast?.action?.onPress();
  };

  return (
    <View style={styles.container}>
      {hasUnsavedRecords && (
        <Notice tone="danger" message={t('common.storage.unsaved')} />
      )}
      {toast && (
        <Notice
          tone="neutral"
          icon={Info}
          message={toast.message}
          style={styles.toast}
          action={
            toast.action && { label: toast.action.label, onPress: handleAction }
          }
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    bottom: SPACING.gap,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
  },
  toast: {
    borderColor: colors.track,
    backgroundColor: colors.input,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));

export default ScreenMessages;
