import type { Coordinates } from '@/types/api';

/** A cell is 0.005°, about 500 m. See docs/adr/0001-location-snapping.md. */
const CELLS_PER_DEGREE = 200;

export function snapPosition({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    lng: Math.round(lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  };
}
