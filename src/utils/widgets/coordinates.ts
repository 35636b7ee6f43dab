import { parseDecimal } from '../number';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Parses a latitude and a longitude such as "38.72, -9.14" or "38,72 -9,14". Returns null for other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const spacedParts = text.trim().split(/\s*;\s*|\s*[,\u060c]?\s+/);
  const parts =
    spacedParts.length === 1 ? text.split(/[,\u060c]/) : spacedParts;
  const [latitude, longitude] = parts.map(parseDecimal);
  return parts.length === 2 && latitude !== null && longitude !== null
    ? { latitude, longitude }
    : null;
}
