import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useTokens } from '../../../hooks/useTokens';
import {
  selectControlDefect,
  selectIsMacroRunning,
  selectKeyState,
  selectSceneName,
} from '../../../store/deck/controlSelectors';
import type { RootState } from '../../../store/types';
import ConfirmRing from './ConfirmRing';
import type { ControlProps } from '../controlProps';
import {
  describeKey,
  RESTING_KEY_STATUS,
  type KeyStatus,
} from './keyAppearance';
import KeyFace from './KeyFace';
import KeyMotion from './KeyMotion';
import { calculateKeyOutline } from './keyOutline';
import TouchTarget from '../TouchTarget';
import { useKeyPress } from './useKeyPress';
import { useKeyRun } from './useKeyRun';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function selectKeyStatus(
  state: RootState,
  { control, mode, isDisabled }: ControlProps,
  runStatus: KeyStatus['runStatus'],
): KeyStatus {
  if (mode !== 'live') {
    return RESTING_KEY_STATUS;
  }
  return {
    state: isDisabled ? 'none' : selectKeyState(state, control),
    runStatus: selectIsMacroRunning(state, control.action)
      ? 'running'
      : runStatus,
    defect: selectControlDefect(state, control),
    sceneName: selectSceneName(state, control.action),
  };
}

const KeyControl = (props: ControlProps) => {
  const { control, isDisabled } = props;
  const { t } = useTranslation();
  const outline = calculateKeyOutline(useTokens().theme.shape, props);
  const { runStatus, runAction } = useKeyRun(props);
  const { gesture, isPressed, activateKey } = useKeyPress(props, runAction);
  const status = useAppSelector(
    state => selectKeyStatus(state, props, runStatus),
    shallowEqual,
  );
  const appearance = describeKey(t, control, status);
  const { label, hint, badge } = appearance;
  const stateText = badge && t(`deck.state.${badge}`);
  return (
    <TouchTarget
      controlProps={props}
      gesture={gesture}
      role="button"
      aria-label={label || hint || control.icon}
      aria-selected={status.state === 'on' || status.state === 'live'}
      aria-busy={status.runStatus === 'running'}
      aria-valuetext={status.defect ? hint : stateText}
      accessibilityHint={
        control.behavior === 'hold' ? t('deck.holdHint') : undefined
      }
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={activateKey}
      onAccessibilityTap={activateKey}
    >
      <KeyMotion outline={outline} isPressed={isPressed}>
        <KeyFace
          outline={outline}
          appearance={
            isDisabled ? { ...appearance, tint: undefined } : appearance
          }
        />
        {control.behavior === 'confirm' && (
          <ConfirmRing outline={outline} isPressed={isPressed} />
        )}
      </KeyMotion>
    </TouchTarget>
  );
};

export default KeyControl;
