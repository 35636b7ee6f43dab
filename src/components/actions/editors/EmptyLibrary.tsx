import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Button from '../../Button';
import EmptyState from '../../EmptyState';
import { KIND_APPEARANCES } from '../actionKinds';

interface EmptyLibraryProps {
  kind: 'macro' | 'plugin';
  onAdd(): void;
}

/** Leads from an empty macro or plugin list to the screen that fills it. */
const EmptyLibrary = ({ kind, onAdd }: EmptyLibraryProps) => {
  const { t } = useTranslation();
  const { icon, tone } = KIND_APPEARANCES[kind];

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
          onPress={onAdd}
        />
      </EmptyState>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});

export default EmptyLibrary;
