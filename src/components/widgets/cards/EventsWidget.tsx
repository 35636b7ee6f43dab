import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useWidgetFeed } from '../../../hooks/useWidgetFeed';
import { listUpcomingEvents } from '../../../utils/widgets/calendar';
import CalendarCard from './CalendarCard';
import { describeEventStart } from './describeCalendarTimes';
import { useTimeContext } from './useTimeContext';
import type { WidgetProps } from './WidgetCard';

const EventsWidget = ({ cell }: WidgetProps) => {
  const context = useTimeContext();
  const feed = useWidgetFeed('events');
  const events = listUpcomingEvents(
    feed.reading?.value ?? [],
    context.nowMs,
    context.timeFormat.getEpochDay,
  );
  const items = events.map(event => ({
    label: event.title,
    value: describeEventStart(event, context),
  }));
  return (
    <CalendarCard
      cell={cell}
      kind="events"
      feed={feed}
      items={items}
      emptyIcon={CalendarCheck}
    />
  );
};

export default EventsWidget;
