import { useAppSelector } from '../../hooks/useAppSelector';
import { selectStatsHistory } from '../../store/widgets/selectors';
import type { DeckWidgetContentProps } from './DeckWidget';
import StatsGraph from './StatsGraph';
import StatsMeters from './StatsMeters';

const MIN_ROW_WIDTH = 136;
const MIN_GRAPH_HEIGHT = 90;

const DeckStats = ({ width, height, colors }: DeckWidgetContentProps) => {
  const history = useAppSelector(selectStatsHistory);
  const isWide = width >= MIN_ROW_WIDTH;
  return (
    <>
      {(isWide || height >= MIN_GRAPH_HEIGHT) && history.length > 0 && (
        <StatsGraph history={history} color={colors.highlight} />
      )}
      <StatsMeters
        stats={history.at(-1)}
        direction={isWide ? 'row' : 'column'}
        colors={colors}
      />
    </>
  );
};

export default DeckStats;
