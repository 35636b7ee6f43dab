import { useEffect, useReducer, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import {
  selectIsAppInForeground,
  selectIsOnWifi,
} from '../../store/connection/selectors';
import type { DiscoveredComputer } from '../../types/computer';

export type DiscoveryStatus = 'searching' | 'found' | 'empty' | 'denied';

interface DiscoveryState {
  status: DiscoveryStatus;
  computers: DiscoveredComputer[];
  restartScan(): void;
}

/** The scan continues after the checklist appears. */
const CHECKLIST_DELAY_MS = 4000;

/** Scans while mounted, and again when the app returns from Settings or the network changes. */
export function useDiscovery(): DiscoveryState {
  const { discovery } = useRuntime().services;
  const isAppInForeground = useAppSelector(selectIsAppInForeground);
  const isOnWifi = useAppSelector(selectIsOnWifi);
  const [restartCount, restartScan] = useReducer(count => count + 1, 0);
  const [computers, setComputers] = useState<DiscoveredComputer[]>([]);
  const [emptyStatus, setEmptyStatus] = useState<DiscoveryStatus>('searching');

  useEffect(() => {
    if (!isAppInForeground) {
      return;
    }
    setComputers([]);
    setEmptyStatus('searching');
    const checklistTimer = setTimeout(
      () => setEmptyStatus('empty'),
      CHECKLIST_DELAY_MS,
    );
    const stopScan = discovery.startScan({
      onComputers: setComputers,
      onPermissionDenied() {
        clearTimeout(checklistTimer);
        setEmptyStatus('denied');
      },
    });
    return () => {
      clearTimeout(checklistTimer);
      stopScan();
    };
  }, [discovery, isAppInForeground, isOnWifi, restartCount]);

  return {
    status: computers.length > 0 ? 'found' : emptyStatus,
    computers,
    restartScan,
  };
}
