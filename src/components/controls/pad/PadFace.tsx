import Svg, { Path } from 'react-native-svg';
import { useTokens } from '../../../hooks/useTokens';
import type { Size } from '../../../types/common';
import { clamp } from '../../../utils/number';
import { getPadKind } from '../../../utils/deck/padDrag';
import type { ControlFrameProps } from '../controlProps';
import Panel from '../Panel';
import PanelLabel from '../PanelLabel';
import { calculatePanelLayout } from '../panelLayout';

interface PadFaceProps extends ControlFrameProps {
  /** The default is the control's label. */
  label?: string;
}

/** Returns a centered grid of short lines, which round caps turn into dots. */
function traceDots(
  { width, height }: Size,
  spacing: number,
  margin: number,
): string {
  const listCoordinates = (length: number) => {
    const count = Math.max(Math.floor((length - 2 * margin) / spacing), 0) + 1;
    const first = (length - (count - 1) * spacing) / 2;
    return Array.from({ length: count }, (_, index) =>
      (first + index * spacing).toFixed(1),
    );
  };
  const columns = listCoordinates(width);
  return listCoordinates(height)
    .flatMap(y => columns.map(x => `M${x} ${y}h.01`))
    .join('');
}

/** Returns a chevron at the middle of each edge. */
function traceChevrons({ width, height }: Size, size: number): string {
  return [
    `M${width / 2 - size} ${2 * size}l${size} ${-size}l${size} ${size}`,
    `M${width / 2 - size} ${
      height - 2 * size
    }l${size} ${size}l${size} ${-size}`,
    `M${2 * size} ${height / 2 - size}l${-size} ${size}l${size} ${size}`,
    `M${width - 2 * size} ${
      height / 2 - size
    }l${size} ${size}l${-size} ${size}`,
  ].join('');
}

/** A pad's dotted surface. A pad with a shortcut for each direction also has arrows. */
const PadFace = ({ label, ...frame }: PadFaceProps) => {
  const { panel } = useTokens().deck;
  const { content } = calculatePanelLayout(frame);
  const spacing = clamp(Math.min(content.width, content.height) / 8, 5, 20);
  const hasChevrons = getPadKind(frame.control.action) === 'steps';
  return (
    <Panel frame={frame}>
      <Svg
        {...content}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={traceDots(content, spacing, spacing * (hasChevrons ? 1.4 : 0.4))}
          stroke={panel.track}
          strokeWidth={clamp(spacing * 0.18, 1, 3)}
        />
        {hasChevrons && (
          <Path
            d={traceChevrons(content, spacing * 0.4)}
            stroke={panel.hint}
            strokeWidth={clamp(spacing * 0.13, 1, 2)}
          />
        )}
      </Svg>
      <PanelLabel frame={frame}>{label ?? frame.control.label}</PanelLabel>
    </Panel>
  );
};

export default PadFace;
