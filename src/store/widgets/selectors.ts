import { createSelector } from '@reduxjs/toolkit';
import type { WidgetKind } from '../../types/widget';
import type { RootState } from '../types';

export const selectWidgetConfigs = (state: RootState) =>
  state.widgetSettings.configs;
export const selectWidgetLocation = (state: RootState) =>
  state.widgetSettings.location;
export const selectWidgetReadings = (state: RootState) => state.widgetReadings;
export const selectWeatherAttribution = (state: RootState) =>
  selectWidgetConfigs(state).weather.isEnabled
    ? selectWidgetReadings(state).weather?.value.attribution
    : undefined;
export const selectStatsHistory = (state: RootState) => state.statsHistory;

export const selectOrderedWidgets = createSelector(
  [selectWidgetConfigs],
  configs =>
    Object.values(configs).sort((first, second) => first.order - second.order),
);

export const selectEnabledWidgetKinds = createSelector(
  [selectOrderedWidgets],
  configs =>
    configs.filter(({ isEnabled }) => isEnabled).map(({ kind }) => kind),
);

/** Returns what the user must still set before the widget `kind` can show anything. */
export function selectMissingSetting(
  state: RootState,
  kind: WidgetKind,
): 'location' | 'rateSource' | null {
  if (kind === 'weather' || kind === 'prayer') {
    return selectWidgetLocation(state) ? null : 'location';
  }
  return kind === 'rates' && state.feedErrors.rates === 'notFound'
    ? 'rateSource'
    : null;
}
