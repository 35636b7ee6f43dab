import { StyleSheet, View } from 'react-native';
import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../Button';
import EmptyState from '../../EmptyState';
import { KIND_APPEARANCES } from '../actionKinds';

interface EmptyLibraryProps {
  kind: 'macro' | 'plugin';
}

const ROUTE_NAMES = { macro: 'Macros', plugin: 'Plugins' } as const;

/** Leads from an empty macro or plugin list to the screen that fills it. */
const EmptyLibrary = ({ kind }: EmptyLibraryProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dismissAll } = useBottomSheetModal();
  const { icon, tone } = KIND_APPEARANCES[kind];

  const handlePress = () => {
    // The picker can lie on top of an editor's own sheet, which would cover the new screen.
    dismissAll();
    navigation.navigate(ROUTE_NAMES[kind]);
  };

  return (
    <View style={styles.container}>
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`actions.${kind}.empty`)}
        message={t(`actions.${kind}.emptyHint`)}
      >
        <Button
          variant="outlined"
          label={t(`actions.${kind}.open`)}
          onPress={handlePress}
        />
      </EmptyState>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});

export default EmptyLibrary;
