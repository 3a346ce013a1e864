import { formatDaysLeft, formatLocation, REASON_LABELS } from '@/modules/shared/profileText';
import type { City, DeckCard } from '@/store/api/generatedApi';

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
