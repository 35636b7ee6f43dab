import { MINUTE_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { Snapshot } from '../../types/backup';

/** Returns a label such as "Today · 14:32". */
export function useSnapshotTime({ savedAt }: Snapshot): string {
  const { formatDay, formatTime } = useTimeFormat();
  const nowMs = useNow(MINUTE_MS);
  const savedAtMs = Date.parse(savedAt);
  return `${formatDay(savedAtMs, nowMs)} · ${formatTime(savedAtMs)}`;
}
