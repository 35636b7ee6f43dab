import type { ViewProps } from 'react-native';
import { useTokens } from '../../hooks/useTokens';
import { calculateCornerRadius } from '../../utils/deck/controlMetrics';
import Card from '../Card';

/** Every card has the corners of a key with this side length. */
const KEY_SIDE = 60;

/** A card of the info panel, in the shape and the colors of the deck's controls. */
const InfoCard = ({ style, ...viewProps }: ViewProps) => {
  const { theme, deck } = useTokens();
  const panelStyle = {
    borderRadius: calculateCornerRadius(theme.shape, KEY_SIDE),
    borderColor: deck.panel.border,
    backgroundColor: deck.panel.fill,
  };
  return <Card {...viewProps} style={[panelStyle, style]} />;
};

export default InfoCard;
