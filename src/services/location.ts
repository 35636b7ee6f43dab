export type LocationResult =
  | { status: 'located'; latitude: number; longitude: number }
  | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** Asks for the permission if necessary, then reads an approximate position. */
  requestLocation(): Promise<LocationResult>;
}
