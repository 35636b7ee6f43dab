import { formatChannels, parseChannels } from '../color';
import { clamp } from '../number';
import { normalizeDigits } from '../text';

/** Each component is a ratio from 0 to 1. */
export interface HsvColor {
  hue: number;
  saturation: number;
  brightness: number;
}

const HEX_PATTERN = /^#?\s*([0-9a-f]{3}|[0-9a-f]{6})$/;

/** Returns `#rrggbb` for a typed code of 3 or 6 digits, with or without `#`. Returns null for any other text. */
export function parseHexColor(text: string): string | null {
  const digits = HEX_PATTERN.exec(
    normalizeDigits(text).trim().toLowerCase(),
  )?.[1];
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export function convertHsvToHex({
  hue,
  saturation,
  brightness,
}: HsvColor): string {
  return formatChannels(
    [5, 3, 1].map(sectorOffset => {
      const sector = (sectorOffset + hue * 6) % 6;
      const weight = clamp(Math.min(sector, 4 - sector), 0, 1);
      return 255 * brightness * (1 - saturation * weight);
    }),
  );
}

/** A gray has hue 0. */
export function convertHexToHsv(color: string): HsvColor {
  const channels = parseChannels(color);
  const maximum = Math.max(...channels);
  const chroma = maximum - Math.min(...channels);
  const brightness = maximum / 255;
  if (chroma === 0) {
    return { hue: 0, saturation: 0, brightness };
  }
  const index = channels.indexOf(maximum);
  const sector =
    2 * index +
    (channels[(index + 1) % 3] - channels[(index + 2) % 3]) / chroma;
  return {
    hue: ((sector + 6) % 6) / 6,
    saturation: chroma / maximum,
    brightness,
  };
}

/** Returns `hue` at full saturation and brightness. */
export function convertHueToHex(hue: number): string {
  return convertHsvToHex({ hue, saturation: 1, brightness: 1 });
}
