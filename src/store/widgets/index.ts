import { WidgetSettingsSchema } from '../../types/widget';
import { WidgetReadingsSchema } from '../../types/widgetData';
import { persistRecord } from '../persistence/persistedSlice';
import {
  feedErrorsSlice,
  statsHistorySlice,
  widgetReadingsSlice,
} from './dataSlices';
import { widgetSettingsSlice } from './settingsSlice';

export const reducers = {
  widgetSettings: widgetSettingsSlice.reducer,
  widgetReadings: widgetReadingsSlice.reducer,
  feedErrors: feedErrorsSlice.reducer,
  statsHistory: statsHistorySlice.reducer,
};
export const persistedSlices = [
  persistRecord('widgetSettings', WidgetSettingsSchema),
  persistRecord('widgetReadings', WidgetReadingsSchema),
];
export { startListeners } from './listeners';
