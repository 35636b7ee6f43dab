import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { ControlErrorMessageSchema } from '../../types/deck';
import { ResultMessageSchema } from '../../types/result';

/** The permission or setting that a plugin action lacked. */
interface Requirement {
  pluginId: string;
  permissionKey?: string;
  settingKey?: string;
}

function parseRequirement(error: string, detail: string): Requirement | null {
  const [pluginId, key] = detail.split('/');
  if (error === 'pluginPermission') {
    return { pluginId, permissionKey: key };
  }
  return error === 'pluginSetting' ? { pluginId, settingKey: key } : null;
}

/** Observes every failure on the link, so it covers keys, knobs, macros, voice and Try it alike. */
export function usePluginRequirement() {
  const { link } = useRuntime();
  const [requirement, setRequirement] = useState<Requirement | null>(null);
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    const handleFailure = (failure: { error: string; detail: string }) => {
      const parsed = parseRequirement(failure.error, failure.detail);
      if (parsed) {
        setRequirement(parsed);
        setIsPending(true);
      }
    };
    const unsubscribers = [
      link.subscribe(ResultMessageSchema, handleFailure),
      link.subscribe(ControlErrorMessageSchema, handleFailure),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [link]);

  return { requirement, isPending, dismiss: () => setIsPending(false) };
}
