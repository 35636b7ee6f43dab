import { View } from 'react-native';
import { useTokens } from '../../../hooks/useTokens';
import {
  calculateKeyMetrics,
  MIN_DETAILED_SIDE,
} from '../../../utils/deck/controlMetrics';
import type { DeckTokens } from '../../../utils/themes/deckTokens';
import Icon from '../../Icon';
import ControlText from '../ControlText';
import type { KeyAppearance } from './keyAppearance';
import KeyBadge from './KeyBadge';
import KeyHint from './KeyHint';
import KeySurface, { type KeyOutline } from './KeySurface';

interface KeyFaceProps {
  appearance: KeyAppearance;
  outline: KeyOutline;
}

const SURFACE_VARIANTS = {
  key: 'plain',
  activeKey: 'lit',
  alertKey: 'lit',
  panel: 'vacant',
} as const;

function selectIconColor(deck: DeckTokens, { faceName, tint }: KeyAppearance) {
  if (faceName === 'key') {
    return tint ? deck.tints[tint] : deck.key.text;
  }
  return faceName === 'panel' ? deck.panel.hint : deck[faceName].highlight;
}

const KeyFace = ({ appearance, outline }: KeyFaceProps) => {
  const { theme, deck } = useTokens();
  const { faceName, label, hint, icon, badge } = appearance;
  const face = deck[faceName];
  const variant = SURFACE_VARIANTS[faceName];
  const { textWidth, iconSize, fontSize, hintFontSize, lineCount, gap } =
    calculateKeyMetrics(theme, outline, label, icon !== undefined);
  const isDetailed =
    Math.min(outline.width, outline.height) >= MIN_DETAILED_SIDE;
  // A defect must be readable on a small key too, where it takes the icon's room.
  const isHintForced =
    variant === 'vacant' &&
    hint !== undefined &&
    hintFontSize === 0 &&
    fontSize > 0;
  const hintSize = isHintForced ? fontSize * 0.85 : hintFontSize;
  return (
    <KeySurface outline={outline} face={face} variant={variant}>
      {icon && !isHintForced && (
        <View style={{ marginBottom: gap }}>
          <Icon
            icon={icon}
            size={iconSize}
            color={selectIconColor(deck, appearance)}
          />
        </View>
      )}
      {fontSize > 0 && (
        <ControlText
          color={variant === 'vacant' ? face.hint : face.text}
          fontSize={fontSize}
          maxWidth={textWidth}
          lineCount={lineCount}
        >
          {label}
        </ControlText>
      )}
      {hintSize > 0 && (
        <KeyHint
          hint={hint}
          color={face.hint}
          fontSize={hintSize}
          maxWidth={textWidth}
        />
      )}
      {badge && isDetailed && (
        <KeyBadge kind={badge} face={face} outline={outline} />
      )}
    </KeySurface>
  );
};

export default KeyFace;
