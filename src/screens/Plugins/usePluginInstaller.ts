import { useRef, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import {
  PluginReviewSchema,
  type PluginReview,
  type PluginSource,
} from '../../types/plugin';
import type { Failure } from '../../types/result';

interface InstallerState {
  isOpen: boolean;
  isBusy?: boolean;
  /** Absent while the user is choosing a source. */
  review?: PluginReview;
  failure?: Failure;
}

export interface PluginInstaller extends InstallerState {
  showSources(): void;
  reviewSource(source: PluginSource): Promise<void>;
  installReviewed(review: PluginReview): Promise<void>;
  closeSheet(): void;
}

export function usePluginInstaller(
  onInstalled: (pluginId: string) => void,
): PluginInstaller {
  const { link } = useRuntime();
  const [state, setState] = useState<InstallerState>({ isOpen: false });
  const latestStateRef = useRef(state);

  /** Returns a function that reports whether no later transition has happened. */
  const enterState = (next: InstallerState) => {
    latestStateRef.current = next;
    setState(next);
    return () => latestStateRef.current === next;
  };

  const reviewSource = async (source: PluginSource) => {
    const isCurrent = enterState({ isOpen: state.isOpen, isBusy: true });
    const result = await link.requestData(
      { t: 'pluginReview', source },
      PluginReviewSchema,
    );
    if (isCurrent()) {
      const outcome = result.ok ? { review: result.data } : { failure: result };
      enterState({ isOpen: true, ...outcome });
    }
  };

  const installReviewed = async (review: PluginReview) => {
    const isCurrent = enterState({ isOpen: true, isBusy: true, review });
    const result = await link.request({
      t: 'pluginInstall',
      digest: review.digest,
    });
    if (!isCurrent()) {
      return;
    }
    if (result.ok) {
      enterState({ isOpen: false, review });
      onInstalled(review.plugin.id);
    } else {
      // The computer forgets a review when the link drops, so a retry starts from the source.
      enterState({ isOpen: true, failure: result });
    }
  };

  return {
    ...state,
    showSources: () => enterState({ isOpen: true }),
    reviewSource,
    installReviewed,
    closeSheet: () => enterState({ ...state, isOpen: false }),
  };
}
