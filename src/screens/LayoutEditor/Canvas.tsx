import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import LeftToRight from '../../components/LeftToRight';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/design';
import type { Size } from '../../types/common';
import type { Cell } from '../../types/layout';
import {
  areCellsTouchable,
  calculateEnlargedSize,
} from '../../utils/layouts/canvasGeometry';
import { calculateGridGeometry } from '../../utils/deck/gridGeometry';
import AddControlSheet from './AddControlSheet';
import CanvasGrid from './CanvasGrid';
import type { LayoutEditor } from './useLayoutEditor';

interface CanvasProps {
  editor: LayoutEditor;
  size: Size;
}

/** The margins keep the resize handles of the outer cells inside the canvas, where they receive touches. */
const MARGIN = { x: SPACING.gutter, y: SPACING.card };
/** A keyboard can leave the canvas no height at all. */
const MIN_VIEWPORT_HEIGHT = 2 * MIN_TOUCH_SIZE;

/** Fits the grid as the deck does. Where that makes cells too small to touch, it enlarges them and scrolls. */
const Canvas = ({ editor, size }: CanvasProps) => {
  const { t } = useTranslation();
  const [isOverview, setIsOverview] = useState(false);
  const [newControlCell, setNewControlCell] = useState<Cell | null>(null);
  const viewport = {
    width: size.width - 2 * MARGIN.x,
    height: Math.max(size.height - 2 * MARGIN.y, MIN_VIEWPORT_HEIGHT),
  };
  const viewportAboveChip = {
    ...viewport,
    height: viewport.height - MIN_TOUCH_SIZE,
  };
  const isCrowded = !areCellsTouchable(editor.layout, viewport);
  const isScrollable = isCrowded && !isOverview;
  const visibleSize = isCrowded ? viewportAboveChip : viewport;
  const gridSize = isScrollable
    ? calculateEnlargedSize(editor.layout, visibleSize)
    : visibleSize;
  const geometry = calculateGridGeometry(editor.layout, gridSize);

  return (
    <>
      <LeftToRight style={styles.viewport}>
        <ScrollView
          scrollEnabled={isScrollable}
          keyboardShouldPersistTaps="handled"
        >
          <ScrollView
            horizontal
            scrollEnabled={isScrollable}
            keyboardShouldPersistTaps="handled"
          >
            <View
              style={{
                width: gridSize.width + 2 * MARGIN.x,
                height: gridSize.height + 2 * MARGIN.y,
              }}
            >
              <CanvasGrid
                editor={editor}
                geometry={{
                  ...geometry,
                  left: geometry.left + MARGIN.x,
                  top: geometry.top + MARGIN.y,
                }}
                isScrollable={isScrollable}
                onFreeCellPress={setNewControlCell}
              />
            </View>
          </ScrollView>
        </ScrollView>
      </LeftToRight>
      {isCrowded && (
        <View style={styles.zoom}>
          <Chip
            label={t(
              isOverview
                ? 'layoutEditor.canvas.zoomIn'
                : 'layoutEditor.canvas.zoomOut',
            )}
            onPress={() => setIsOverview(!isOverview)}
          />
        </View>
      )}
      <AddControlSheet
        cell={newControlCell}
        onAdd={editor.addControl}
        onClose={() => setNewControlCell(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  zoom: { alignItems: 'center' },
});

export default Canvas;
