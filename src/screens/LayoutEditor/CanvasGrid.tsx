import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTokens } from '../../hooks/useTokens';
import type { Cell, CellArea, Control } from '../../types/layout';
import { listFreeAreas, SINGLE_CELL } from '../../utils/layouts/cellAreas';
import { calculateCornerRadius } from '../../utils/deck/controlMetrics';
import {
  calculateControlFrame,
  type GridGeometry,
} from '../../utils/deck/gridGeometry';
import AreaOutline from './AreaOutline';
import type { ArrangeCommand } from './arrangeCommands';
import CanvasControl from './CanvasControl';
import { describeControlPosition } from './describeControl';
import FreeCell from './FreeCell';
import ResizeHandle from './ResizeHandle';
import { useCanvasDrag } from './useCanvasDrag';
import type { LayoutEditor } from './useLayoutEditor';

interface CanvasGridProps {
  editor: LayoutEditor;
  geometry: GridGeometry;
  /** A drag scrolls the canvas, unless it starts on the selected control. */
  isScrollable: boolean;
  onFreeCellPress(cell: Cell): void;
}

const CORNERS = ['topLeft', 'bottomRight'] as const;

const CanvasGrid = ({
  editor,
  geometry,
  isScrollable,
  onFreeCellPress,
}: CanvasGridProps) => {
  const { t } = useTranslation();
  const { theme } = useTokens();
  const { layout, selectedControl } = editor;
  const [drag, handleDrag] = useCanvasDrag(editor, geometry);
  const previewLayout = drag?.result ?? layout;
  const borderRadius = calculateCornerRadius(
    theme.shape,
    Math.min(geometry.cellWidth, geometry.cellHeight),
  );
  const getFrame = (area: CellArea) => calculateControlFrame(area, geometry);

  const handlePress = useStableCallback(({ id }: Control) =>
    id === selectedControl?.id
      ? editor.inspectControl(id)
      : editor.selectControl(id),
  );
  const handleArrange = useStableCallback(
    (control: Control, command: ArrangeCommand) => {
      const result = command.applyTo(layout, control);
      const arranged = result?.controls.find(({ id }) => id === control.id);
      editor.applyArrangement(result);
      if (arranged) {
        AccessibilityInfo.announceForAccessibility(
          describeControlPosition(t, arranged),
        );
      }
    },
  );

  return (
    <>
      {listFreeAreas(previewLayout, SINGLE_CELL).map(area => (
        <FreeCell
          key={`${area.row}:${area.col}`}
          row={area.row}
          col={area.col}
          {...getFrame(area)}
          borderRadius={borderRadius}
          onPress={onFreeCellPress}
        />
      ))}
      {layout.controls.map((control, index) => {
        const isDragged =
          drag?.controlId === control.id && drag.handle === 'body';
        return (
          <CanvasControl
            key={control.id}
            control={control}
            {...getFrame(
              isDragged ? control : previewLayout.controls[index] ?? control,
            )}
            isSelected={control === selectedControl}
            isDraggable={!isScrollable || control === selectedControl}
            isDragged={isDragged}
            onPress={handlePress}
            onDrag={handleDrag}
            onArrange={handleArrange}
          />
        );
      })}
      {drag && (
        <AreaOutline
          status={drag.result ? 'accepted' : 'refused'}
          {...getFrame(drag.area)}
          borderRadius={borderRadius}
        />
      )}
      {selectedControl && !drag && (
        <AreaOutline
          status="selected"
          {...getFrame(selectedControl)}
          borderRadius={borderRadius}
        />
      )}
      {selectedControl &&
        CORNERS.map(corner => (
          <ResizeHandle
            key={corner}
            control={selectedControl}
            corner={corner}
            frame={getFrame(selectedControl)}
            isHidden={drag !== null}
            onDrag={handleDrag}
          />
        ))}
    </>
  );
};

export default CanvasGrid;
