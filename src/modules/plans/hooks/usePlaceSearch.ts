import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { countCodePoints, normalizeText } from '@/services/text';
import type { MeetingPlace } from '@/store/api/generatedApi';
import { MAX_LENGTHS } from '@/store/api/generatedLimits';
import { useSearchPlacesQuery } from '@/store/plans/api';

const DEBOUNCE_DELAY_MS = 250;
const MIN_QUERY_LENGTH = 2;

/** Searches once typing pauses. The previous results stay until the next ones arrive. */
export function usePlaceSearch(text: string): { places: MeetingPlace[]; isError: boolean } {
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(normalizeText(text)), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const length = countCodePoints(query);
  const isSearchable = length >= MIN_QUERY_LENGTH && length <= MAX_LENGTHS.PlanProposal.placeText;
  const { data = [], isError } = useSearchPlacesQuery(isSearchable ? { query } : skipToken);
  return { places: isSearchable && !isError ? data : [], isError };
}
