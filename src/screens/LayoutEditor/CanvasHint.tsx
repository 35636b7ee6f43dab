import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { MAX_ROW_COUNT } from '../../constants/limits';
import { listFreeAreas, SINGLE_CELL } from '../../utils/layouts/cellAreas';
import type { LayoutEditor } from './useLayoutEditor';

interface CanvasHintProps {
  editor: LayoutEditor;
}

/** Explains the canvas. A full grid has no free cell to tap, so it is offered another row. */
const CanvasHint = ({ editor: { layout, editLayout } }: CanvasHintProps) => {
  const { t } = useTranslation();
  const isFull = listFreeAreas(layout, SINGLE_CELL).length === 0;
  return (
    <View style={styles.row}>
      <Text variant="caption" tone="secondary" style={styles.text}>
        {t(isFull ? 'layoutEditor.fullHint' : 'layoutEditor.hint')}
      </Text>
      {isFull && layout.rows < MAX_ROW_COUNT && (
        <Chip
          label={t('layoutEditor.grid.rows.increase')}
          onPress={() => editLayout({ rows: layout.rows + 1 })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});

export default CanvasHint;
