import { LEFT_TO_RIGHT_MARK } from '../../constants/textDirection';
import type { WidgetLocation } from '../../types/widget';

/** Returns "Paris, France", or the coordinates of a location without a name. */
export function formatLocation({
  name,
  country,
  latitude,
  longitude,
}: WidgetLocation): string {
  if (name === null) {
    return `${LEFT_TO_RIGHT_MARK}${latitude.toFixed(2)}°, ${longitude.toFixed(
      2,
    )}°${LEFT_TO_RIGHT_MARK}`;
  }
  return country ? `${name}, ${country}` : name;
}
