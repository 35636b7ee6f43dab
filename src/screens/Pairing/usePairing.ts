import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import {
  classifyHandshakeError,
  type HandshakeFailure,
} from '../../services/link/errors';
import {
  startPairing,
  type PairingChallenge,
} from '../../services/link/pairing';
import { storePairing } from '../../store/computers/thunks';
import type { Address } from '../../types/computer';

export interface PairingTarget {
  name: string;
  addresses: Address[];
}

export type PairingState =
  | { step: 'requesting' | 'verifying' }
  | { step: 'entering'; challenge: PairingChallenge; isCodeWrong: boolean }
  | { step: 'failed'; failure: HandshakeFailure | 'notSaved' };

export interface Pairing {
  isActive: boolean;
  target: PairingTarget;
  state: PairingState;
  requestCode(target: PairingTarget): void;
  submitCode(code: string): void;
  cancelPairing(): void;
}

export function usePairing(onPaired: () => void): Pairing {
  const dispatch = useAppDispatch();
  const controllerRef = useRef(new AbortController());
  const [isActive, setIsActive] = useState(false);
  const [target, setTarget] = useState<PairingTarget>({
    name: '',
    addresses: [],
  });
  const [state, setState] = useState<PairingState>({ step: 'requesting' });

  useEffect(() => () => controllerRef.current.abort(), []);

  function setStateUnlessAborted(
    signal: AbortSignal,
    nextState: PairingState,
  ): void {
    if (!signal.aborted) {
      setState(nextState);
    }
  }

  function cancelPairing(): void {
    controllerRef.current.abort();
    setIsActive(false);
  }

  async function requestCode(nextTarget: PairingTarget): Promise<void> {
    controllerRef.current.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportFailure = (failure: HandshakeFailure) =>
      setStateUnlessAborted(signal, { step: 'failed', failure });
    setIsActive(true);
    setTarget(nextTarget);
    setState({ step: 'requesting' });
    try {
      const challenge = await startPairing({
        addresses: nextTarget.addresses,
        signal,
        onEnd: reportFailure,
      });
      setStateUnlessAborted(signal, {
        step: 'entering',
        challenge,
        isCodeWrong: false,
      });
    } catch (error) {
      reportFailure(classifyHandshakeError(error));
    }
  }

  async function submitCode(code: string): Promise<void> {
    if (state.step !== 'entering') {
      return;
    }
    const { challenge } = state;
    const { signal } = controllerRef.current;
    setState({ step: 'verifying' });
    // The key exchange blocks the JavaScript thread, so the last digit is painted first.
    await new Promise(resolve => requestAnimationFrame(resolve));
    try {
      const credentials = await challenge.submitCode(code);
      dispatch(storePairing(credentials, target.name, challenge.address)).then(
        onPaired,
        () => setState({ step: 'failed', failure: 'notSaved' }),
      );
    } catch (error) {
      const failure = classifyHandshakeError(error);
      setStateUnlessAborted(
        signal,
        failure === 'wrongCode'
          ? { step: 'entering', challenge, isCodeWrong: true }
          : { step: 'failed', failure },
      );
    }
  }

  return { isActive, target, state, requestCode, submitCode, cancelPairing };
}
