import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../constants/time';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useWidgetFeed } from '../../../hooks/useWidgetFeed';
import { listUpcomingEvents } from '../../../utils/calendar';
import { describeEventStart } from './describeCalendarTimes';
import { describeMissingFeed } from './describeMissingFeed';
import WidgetCard, { type WidgetProps } from './WidgetCard';
import WidgetList from './WidgetList';

const EventsWidget = ({ cell }: WidgetProps) => {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const timeFormat = useTimeFormat();
  const { reading, error } = useWidgetFeed('events');
  const items = listUpcomingEvents(
    reading?.value ?? [],
    nowMs,
    timeFormat.getEpochDay,
  ).map(event => ({
    label: event.title || t('widgets.untitled'),
    value: describeEventStart(event, { t, timeFormat, nowMs }),
  }));
  return (
    <WidgetCard
      cell={cell}
      title={t('widgets.events.title')}
      updatedAt={error && reading?.updatedAt}
    >
      <WidgetList
        cell={cell}
        items={items}
        emptyStatus={
          reading
            ? { icon: CalendarCheck, message: t('widgets.events.empty') }
            : describeMissingFeed(t, 'events', error)
        }
      />
    </WidgetCard>
  );
};

export default EventsWidget;
