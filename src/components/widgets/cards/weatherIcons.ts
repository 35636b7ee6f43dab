import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { WeatherCondition } from '../../../utils/widgets/weather';

const WEATHER_ICONS: Record<
  WeatherCondition,
  [day: LucideIcon, night?: LucideIcon]
> = {
  clear: [Sun, Moon],
  mostlyClear: [Sun, Moon],
  partlyCloudy: [CloudSun, CloudMoon],
  cloudy: [Cloud],
  fog: [CloudFog],
  drizzle: [CloudDrizzle],
  freezingRain: [CloudHail],
  rain: [CloudRain],
  showers: [CloudSunRain, CloudRain],
  snow: [CloudSnow],
  thunderstorm: [CloudLightning],
  unknown: [Thermometer],
};

export function getWeatherIcon(
  condition: WeatherCondition,
  isDay: boolean,
): LucideIcon {
  const [dayIcon, nightIcon = dayIcon] = WEATHER_ICONS[condition];
  return isDay ? dayIcon : nightIcon;
}
