import { formatDaysLeft, formatLocation, REASON_LABELS } from '@/modules/shared/profileText';
import type { City, DeckCard } from '@/store/api/generatedApi';

/** A card has a fixed size. The profile that it opens shows the same text at any font scale. */
export const MAX_CARD_FONT_SCALE = 1.3;

/** Returns what a screen reader says for a card. */
export function formatCardLabel({ profile, isTreat }: DeckCard, viewerCity?: City): string {
  return [
    `${profile.firstName}, ${profile.age}`,
    isTreat && 'Says “my treat”',
    formatLocation(profile, viewerCity),
    REASON_LABELS[profile.reason],
    profile.daysLeft !== null && formatDaysLeft(profile.daysLeft),
  ]
    .filter(Boolean)
    .join('. ');
}
