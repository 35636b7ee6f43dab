import { StyleSheet } from 'react-native';
import LeftToRight from '../../components/LeftToRight';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectVisiblePanes } from '../../store/deck/selectors';
import DeckPane from './DeckPane';

const DeckPanes = () => {
  const panes = useAppSelector(selectVisiblePanes);
  const { isTablet } = useWindowLayout();
  return (
    <LeftToRight style={[styles.panes, isTablet && styles.tabletPanes]}>
      {panes.map(pane => (
        <DeckPane key={pane.index} pane={pane} hasTab={panes.length > 1} />
      ))}
    </LeftToRight>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.card },
  tabletPanes: { gap: SPACING.section },
});

export default DeckPanes;
