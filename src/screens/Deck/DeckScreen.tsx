import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AdStrip from '../../components/ads/AdStrip';
import FullscreenAd from '../../components/ads/FullscreenAd';
import DeckBackground from '../../components/controls/DeckBackground';
import InfoPanel from '../../components/widgets/InfoPanel';
import { SPACING } from '../../constants/design';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useIdleScreensaver } from '../../hooks/useIdleScreensaver';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { setIsScreenFocused } from '../../store/deck/statusSlice';
import DeckHeader from './DeckHeader';
import DeckPanes from './DeckPanes';
import MakeLayoutCard from './MakeLayoutCard';
import Toolbar from './Toolbar';

/** The least distance between a key and the ad strip, and a phone's margin. */
const CLEARANCE = 12;

/** Tells the controls when another screen covers the deck, which releases held keys. */
function useScreenFocusReport(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(setIsScreenFocused(true));
      return () => dispatch(setIsScreenFocused(false));
    }, [dispatch]),
  );
}

const DeckScreen = () => {
  const { isTablet, isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();
  useScreenFocusReport();
  useIdleScreensaver();

  const margin = isTablet ? SPACING.gutter : CLEARANCE;
  const padding = {
    paddingTop: Math.max(insets.top, margin),
    paddingBottom: Math.max(insets.bottom, margin),
    paddingLeft: Math.max(insets.left, margin),
    paddingRight: Math.max(insets.right, margin),
  };
  const sideVariant = isTablet ? 'column' : 'narrow';
  return (
    <DeckBackground style={styles.fill}>
      {isLandscape ? (
        <View style={[styles.landscape, padding, { gap: margin }]}>
          <DeckPanes />
          <View style={[styles.side, styles[sideVariant]]}>
            <DeckHeader variant={sideVariant} />
            <AdStrip>
              <InfoPanel variant={sideVariant} />
            </AdStrip>
            {isTablet && <MakeLayoutCard />}
            <Toolbar variant={sideVariant} />
          </View>
        </View>
      ) : (
        <View style={[styles.portrait, padding]}>
          <DeckHeader variant="row" />
          <AdStrip style={styles.infoRow}>
            <InfoPanel variant="row" />
          </AdStrip>
          <DeckPanes />
          <Toolbar variant="row" />
        </View>
      )}
      <FullscreenAd />
    </DeckBackground>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  portrait: { flex: 1, gap: SPACING.small },
  infoRow: {
    height: 50,
    marginTop: -SPACING.tight,
    marginBottom: CLEARANCE - SPACING.small,
  },
  landscape: { flex: 1, flexDirection: 'row' },
  side: { gap: SPACING.small },
  column: { width: 132 },
  narrow: { width: 84 },
});

export default DeckScreen;
