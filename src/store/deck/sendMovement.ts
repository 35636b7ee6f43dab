import type { Control } from '../../types/layout';
import type { AppThunk } from '../types';
import { selectControlDefect } from './controlSelectors';

export type Movement =
  | { t: 'knob'; delta: number }
  | { t: 'value'; value: number }
  | { t: 'pad'; controlId: string; dx: number; dy: number };

export function sendMovement(control: Control, movement: Movement): AppThunk {
  return (_dispatch, getState, { link }) => {
    if (!selectControlDefect(getState(), control)) {
      link.send({ controlId: control.id, ...movement });
    }
  };
}
