import type {
  AccessibilityActionEvent,
  AccessibilityProps,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { DIRECTIONS } from '../../../types/action';
import type { PadKind } from '../../../utils/deck/padDrag';
import type { PadOutput } from './usePadOutput';

const UNIT_VECTORS = {
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};

/** The steps or points of one action. */
const DISTANCES: Record<PadKind, number> = {
  steps: 1,
  trackpad: 40,
  scroll: 120,
};

/** Offers a pad's directions and clicks as the custom actions of a screen reader. */
export function usePadAccessibility(
  kind: PadKind,
  output: PadOutput,
): AccessibilityProps {
  const { t } = useTranslation();
  const clickNames =
    kind === 'trackpad' ? (['click', 'rightClick'] as const) : [];

  function handleAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    const direction = DIRECTIONS.find(name => name === actionName);
    if (direction) {
      const { x, y } = UNIT_VECTORS[direction];
      const distance = DISTANCES[kind];
      output.handleBegin();
      output.handleBatch({
        x: x * distance,
        y: y * distance,
        isMultiTouch: false,
      });
      output.handleEnd();
    } else {
      output.sendButton(actionName === 'rightClick' ? 'right' : 'left');
    }
  }

  return {
    role: 'group',
    accessibilityActions: [...DIRECTIONS, ...clickNames].map(name => ({
      name,
      label: t(`deck.pad.${name}`),
    })),
    onAccessibilityAction: handleAction,
  };
}
