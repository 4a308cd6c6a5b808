import type { Coordinates } from '@/types/api';

const KM_PER_DEGREE_OF_LATITUDE = 111.2;

/** Returns the degrees of latitude and longitude that a circle of `radiusKm` around `center` spans. */
export function computeDegreeSpans(center: Coordinates, radiusKm: number): Coordinates {
  const lat = (2 * radiusKm) / KM_PER_DEGREE_OF_LATITUDE;
  return { lat, lng: lat / Math.cos((center.lat * Math.PI) / 180) };
}
