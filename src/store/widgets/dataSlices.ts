import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Stats } from '../../types/messages';
import type {
  FeedError,
  FeedKind,
  WidgetReadings,
} from '../../types/widgetData';
import { setStats } from '../connection/slice';
import { setWidgetLocation } from './settingsSlice';

type FeedErrors = Partial<Record<FeedKind, FeedError>>;

/** One minute of `stats` messages. */
const STATS_HISTORY_LENGTH = 30;

const initialReadings: WidgetReadings = {};
const initialErrors: FeedErrors = {};
const initialHistory: Stats[] = [];

export const widgetReadingsSlice = createSlice({
  name: 'widgetReadings',
  initialState: initialReadings,
  reducers: {
    /** An undefined value removes that reading. */
    updateReadings(readings, { payload }: PayloadAction<WidgetReadings>) {
      Object.assign(readings, payload);
    },
    clearComputerReadings: ({ weather }) => ({ weather }),
  },
  extraReducers: builder =>
    builder.addCase(setWidgetLocation, readings => {
      delete readings.weather;
    }),
});

export const feedErrorsSlice = createSlice({
  name: 'feedErrors',
  initialState: initialErrors,
  reducers: {
    setFeedError(
      errors,
      {
        payload,
      }: PayloadAction<{ kind: FeedKind; error: FeedError | undefined }>,
    ) {
      errors[payload.kind] = payload.error;
    },
  },
  extraReducers: builder =>
    builder.addCase(setWidgetLocation, errors => {
      delete errors.weather;
    }),
});

export const statsHistorySlice = createSlice({
  name: 'statsHistory',
  initialState: initialHistory,
  reducers: { clearStatsHistory: () => initialHistory },
  extraReducers: builder =>
    builder.addCase(setStats, (history, { payload: { cpu, ram } }) =>
      [...history, { cpu, ram }].slice(-STATS_HISTORY_LENGTH),
    ),
});

export const { updateReadings, clearComputerReadings } =
  widgetReadingsSlice.actions;
export const { setFeedError } = feedErrorsSlice.actions;
export const { clearStatsHistory } = statsHistorySlice.actions;
