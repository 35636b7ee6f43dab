import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plug from 'lucide-react-native/icons/plug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { FeedError, FeedKind } from '../../../types/widgetData';
import type { WidgetStatus } from './WidgetMessage';

export function describeMissingLocation(t: TFunction): WidgetStatus {
  return { icon: MapPin, message: t('widgets.location.missing') };
}

export function describePendingValue(
  t: TFunction,
  isConnected: boolean,
): WidgetStatus {
  return isConnected
    ? { icon: Hourglass, message: t('common.loading') }
    : { icon: WifiOff, message: t('results.disconnected') };
}

/** Tells the user why a widget has no value. */
export function describeMissingFeed(
  t: TFunction,
  kind: FeedKind,
  error: FeedError | undefined,
): WidgetStatus {
  switch (error) {
    case undefined:
    case 'disconnected':
      return describePendingValue(t, error === undefined);
    case 'permission':
      return {
        icon: Lock,
        message: t(
          `results.permission.${kind === 'events' ? 'calendars' : 'reminders'}`,
        ),
      };
    case 'unsupported':
      return { icon: CircleSlash, message: t(`widgets.${kind}.unsupported`) };
    case 'notFound':
      return kind === 'rates'
        ? { icon: Plug, message: t('widgets.rates.noSource') }
        : describeMissingLocation(t);
    default:
      return { icon: CircleAlert, message: t('widgets.loadFailed') };
  }
}
