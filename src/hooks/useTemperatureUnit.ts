import { selectWidgetConfigs } from '../store/widgets/selectors';
import type { TemperatureUnit } from '../types/widget';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

/** Returns the unit that the user selected, or else the device's. */
export function useTemperatureUnit(): TemperatureUnit {
  const { device } = useRuntime().services;
  const { temperatureUnit } =
    useAppSelector(selectWidgetConfigs).weather.settings;
  return temperatureUnit ?? device.getTemperatureUnit();
}
