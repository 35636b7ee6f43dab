import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import {
  locateDevice,
  type DeviceLocationError,
} from '../../store/widgets/locationThunks';

export interface LocationFlow {
  isLocating: boolean;
  isCityEntryOpen: boolean;
  /** Why the latest request for the device's position failed. */
  deviceError: DeviceLocationError | null;
  /** Asks for the device's position, and opens city entry if there is none. */
  requestDeviceLocation(): Promise<void>;
  setIsCityEntryOpen(isOpen: boolean): void;
}

export function useLocationFlow(): LocationFlow {
  const dispatch = useAppDispatch();
  const [isLocating, setIsLocating] = useState(false);
  const [isCityEntryOpen, setIsCityEntryOpen] = useState(false);
  const [deviceError, setDeviceError] = useState<DeviceLocationError | null>(
    null,
  );

  async function requestDeviceLocation(): Promise<void> {
    setIsLocating(true);
    const error = await dispatch(locateDevice());
    setIsLocating(false);
    setDeviceError(error);
    setIsCityEntryOpen(error !== null);
  }

  return {
    isLocating,
    isCityEntryOpen,
    deviceError,
    requestDeviceLocation,
    setIsCityEntryOpen,
  };
}
