import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components';
import { normalizeText } from '@/services/text';

import { FormSection } from './FormSection';
import { PlaceRow } from './PlaceRow';
import { PlaceSearch } from './PlaceSearch';
import { SuggestedPlaces, type SuggestionsQuery } from './SuggestedPlaces';
import type { PlanForm } from '../hooks/usePlanForm';

interface PlaceSectionProps {
  form: PlanForm;
  suggestionsQuery: SuggestionsQuery;
  otherFirstName: string;
}

export function PlaceSection({
  form,
  suggestionsQuery,
  otherFirstName,
}: PlaceSectionProps): ReactNode {
  // Search replaces the suggestions, so that its results are above the keyboard.
  const [isSearching, setIsSearching] = useState(false);
  const { values, setValues, setFieldValue } = form;
  const typedPlace = normalizeText(values.placeText);
  const error = form.submitCount > 0 ? form.errors.placeText : null;

  if (isSearching) {
    return (
      <FormSection
        title="Where"
        action={{
          label: 'Suggestions',
          icon: 'cafe-outline',
          onPress: () => setIsSearching(false),
        }}
      >
        <PlaceSearch
          text={values.placeText}
          error={error}
          onChangeText={(placeText) => setValues({ ...values, placeText, place: null })}
          onSelect={(place) => {
            void setValues({ ...values, place, placeText: place ? '' : values.placeText });
            setIsSearching(false);
          }}
        />
      </FormSection>
    );
  }

  return (
    <FormSection title="Where" error={error}>
      <SuggestedPlaces
        query={suggestionsQuery}
        otherFirstName={otherFirstName}
        selectedPlace={values.place}
        onSelect={(place) => setFieldValue('place', place)}
      />
      <PlaceRow
        icon="create"
        title={typedPlace || 'Somewhere else'}
        description={typedPlace ? 'Somewhere else' : undefined}
        accessory={
          <IconButton
            icon="search-outline"
            color="primary"
            label="Search for a place"
            onPress={() => setIsSearching(true)}
          />
        }
        isSelected={typedPlace !== '' && values.place === null}
        onPress={() => setIsSearching(true)}
      />
    </FormSection>
  );
}
