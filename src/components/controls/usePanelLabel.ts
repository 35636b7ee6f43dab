import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectControlDefect } from '../../store/deck/controlSelectors';
import type { ControlProps } from './controlProps';

/** Returns the label of a knob, slider or pad, or the reason why it cannot run. */
export function usePanelLabel({ control, mode }: ControlProps): string {
  const { t } = useTranslation();
  const defect = useAppSelector(state =>
    mode === 'live' ? selectControlDefect(state, control) : null,
  );
  return defect ? t(`deck.defect.${defect}`) : control.label;
}
