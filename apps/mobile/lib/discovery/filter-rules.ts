import type { DeckFilter } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';

export const DISTANCE_LIMITS_KM = API_LIMITS['FilterRequest.maxKm'];
const DISTANCE_STEPS_KM = [5, 10, 25, DISTANCE_LIMITS_KM.maximum];

/** Returns undefined at the largest distance. */
export function getWiderDistanceKm({ maxKm }: DeckFilter): number | undefined {
  return DISTANCE_STEPS_KM.find((stepKm) => stepKm > maxKm);
}

export function hasRestrictions({ gender, accountType, dogSizes }: DeckFilter): boolean {
  return gender !== 'any' || accountType !== 'any' || dogSizes.length > 0;
}

export function clearRestrictions({ maxKm }: DeckFilter): DeckFilter {
  return { gender: 'any', accountType: 'any', dogSizes: [], maxKm };
}
