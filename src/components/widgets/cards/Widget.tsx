import type { ComponentType } from 'react';
import type { WidgetKind } from '../../../types/widget';
import ClockWidget from './ClockWidget';
import EventsWidget from './EventsWidget';
import PrayerWidget from './PrayerWidget';
import RatesWidget from './RatesWidget';
import RemindersWidget from './RemindersWidget';
import StatsWidget from './StatsWidget';
import WeatherWidget from './WeatherWidget';
import type { WidgetProps } from './WidgetCard';

const WIDGETS: Record<WidgetKind, ComponentType<WidgetProps>> = {
  clock: ClockWidget,
  weather: WeatherWidget,
  prayer: PrayerWidget,
  events: EventsWidget,
  rates: RatesWidget,
  stats: StatsWidget,
  reminders: RemindersWidget,
};

/** A widget loads its data only while it is mounted, and shows as much of it as fits its cell. */
const Widget = ({ cell }: WidgetProps) => {
  const Content = WIDGETS[cell.kind];
  return <Content cell={cell} />;
};

export default Widget;
