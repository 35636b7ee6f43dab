import { ActivityIndicator, StyleSheet, View } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useTokens } from '../../../hooks/useTokens';
import type { Face } from '../../../utils/themes/deckTokens';
import { clamp } from '../../../utils/number';
import Icon from '../../Icon';
import ControlText from '../ControlText';
import type { BadgeKind } from './keyAppearance';
import type { KeyOutline } from './KeySurface';

interface KeyBadgeProps {
  kind: BadgeKind;
  face: Face;
  outline: KeyOutline;
}

const SPINNER_SIZE = 20;
const MIN_LIVE_LABEL_WIDTH = 104;

/** Shows a key's state by shape, in its top right corner: a filled or hollow lamp, a question mark or a word. */
const KeyBadge = ({ kind, face, outline }: KeyBadgeProps) => {
  const { t } = useTranslation();
  const { theme, deck } = useTokens();
  const size = clamp(Math.min(outline.width, outline.height) * 0.17, 7, 16);
  const inset =
    theme.shape === 'keycap'
      ? size * 0.2
      : (size + outline.borderRadius) * 0.22;

  function renderContent() {
    if (kind === 'running') {
      const transform = [{ scale: size / SPINNER_SIZE }];
      return (
        <ActivityIndicator
          color={face.highlight}
          style={[styles.spinner, { transform }]}
        />
      );
    }
    if (kind === 'failed') {
      return <Icon icon={CircleAlert} size={size + 2} color={face.highlight} />;
    }
    if (kind === 'unknown') {
      return (
        <ControlText color={face.hint} fontSize={size * 0.9}>
          ?
        </ControlText>
      );
    }
    if (kind === 'live' && outline.width >= MIN_LIVE_LABEL_WIDTH) {
      return (
        <View
          style={[styles.liveLabel, { backgroundColor: deck.liveLabel.fill }]}
        >
          <ControlText color={deck.liveLabel.text} fontSize={10}>
            {t('deck.state.live').toUpperCase()}
          </ControlText>
        </View>
      );
    }
    const lampSize = {
      width: size * 0.6,
      height: size * 0.6,
      borderRadius: size,
    };
    const lampColors =
      kind === 'off'
        ? { borderColor: face.hint }
        : {
            borderColor: face.highlight,
            backgroundColor: face.highlight,
            boxShadow: `0 0 6px ${face.highlight}`,
          };
    return <View style={[styles.lamp, lampSize, lampColors]} />;
  }

  return (
    <View
      style={[
        styles.badge,
        { top: inset, right: inset, minWidth: size, minHeight: size },
      ]}
    >
      {renderContent()}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: { position: 'absolute' },
  liveLabel: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6 },
  lamp: { borderWidth: 1 },
});

export default KeyBadge;
