import { i18n } from '@/lib/i18n';
import type { DeckCard, Dog } from '@/types/api';

export function formatAge(birthYear: number): string {
  const age = new Date().getFullYear() - birthYear;
  return age < 1 ? i18n.t('dog.puppy') : String(age);
}

export function formatCardTitle({ name, birthYear }: DeckCard): string {
  return birthYear === null ? name : i18n.t('dog.nameAndAge', { name, age: formatAge(birthYear) });
}

/** Returns everything that the card shows, for a screen reader. */
export function describeCard(card: DeckCard): string {
  const parts = [
    formatCardTitle(card),
    formatCardFacts(card),
    card.personalityType && i18n.t(`quiz.types.${card.personalityType}.name`),
    card.compatibility !== null && i18n.t('quiz.compatibility', { percent: card.compatibility }),
  ];
  return parts.filter(Boolean).join('. ');
}

export function formatCardFacts(card: DeckCard): string {
  return formatFacts(card, i18n.t('common.distanceAway', { km: card.distanceKm }));
}

export function formatOwnDogFacts(dog: Dog): string {
  return formatFacts(dog, dog.breed);
}

function formatFacts({ sex, size }: Pick<Dog, 'sex' | 'size'>, lastFact: string | null): string {
  const facts = [i18n.t(`dog.sexes.${sex}`), size && i18n.t(`dog.sizes.${size}`), lastFact];
  return facts.filter(Boolean).join(' · ');
}
