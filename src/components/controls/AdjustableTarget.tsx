import type { ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ManualGesture } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { formatStep } from '../../utils/deck/stepScale';
import type { ControlProps } from './controlProps';
import PanelHighlight from './PanelHighlight';
import { getUnitSuffix } from './readoutFormat';
import TouchTarget from './TouchTarget';
import type { Stepper } from './useStepper';

interface AdjustableTargetProps {
  controlProps: ControlProps;
  gesture: ManualGesture;
  stepper: Stepper;
  settledStepIndex: number | null;
  children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses a bounded range in at most this many swipes. */
const MAX_SWIPE_COUNT = 50;

/** The touch target of a knob or slider, which a screen reader adjusts step by step. */
const AdjustableTarget = ({
  controlProps,
  gesture,
  stepper: { scale, isTouched, beginSteps, moveSteps, endSteps },
  settledStepIndex,
  children,
}: AdjustableTargetProps) => {
  const { t } = useTranslation();
  const valueText =
    settledStepIndex === null
      ? t('deck.state.unknown')
      : formatStep(scale, settledStepIndex) +
        getUnitSuffix(controlProps.control, scale);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const stepCount = scale ? Math.ceil(scale.stepCount / MAX_SWIPE_COUNT) : 1;
    const distance =
      nativeEvent.actionName === 'increment' ? stepCount : -stepCount;
    scheduleOnUI(() => {
      'worklet';
      beginSteps();
      moveSteps(distance);
      endSteps();
    });
  }

  return (
    <TouchTarget
      controlProps={controlProps}
      gesture={gesture}
      accessibilityRole="adjustable"
      aria-valuetext={scale ? valueText : undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={controlProps.isDisabled ? undefined : handleAction}
    >
      {children}
      <PanelHighlight frame={controlProps} isTouched={isTouched} />
    </TouchTarget>
  );
};

export default AdjustableTarget;
