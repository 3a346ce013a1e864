import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { OptionRow, Section, Text, TextField } from '@/components';
import { normalizeText } from '@/services/text';
import type { MeetingPlace } from '@/store/api/generatedApi';
import { MAX_LENGTHS } from '@/store/api/generatedLimits';

import { PlaceOptions } from './PlaceOptions';
import { SuggestedPlaces, type SuggestionsQuery } from './SuggestedPlaces';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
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
  const { values, errors, submitCount, setValues, setFieldValue } = form;
  const typedPlace = normalizeText(values.placeText);
  const search = usePlaceSearch(values.placeText);
  // A text field in a sheet is uncontrolled, so only a new key empties it.
  const [fieldKey, setFieldKey] = useState(0);

  function handleSelectResult(place: MeetingPlace): void {
    Keyboard.dismiss();
    void setValues({ ...values, place, placeText: '' });
    setFieldKey(fieldKey + 1);
  }

  return (
    <Section title="Where">
      <SuggestedPlaces
        query={suggestionsQuery}
        otherFirstName={otherFirstName}
        selectedPlace={values.place}
        onSelect={(place) => setFieldValue('place', place)}
      />
      <TextField
        key={fieldKey}
        label="Somewhere else"
        isLabelHidden
        icon="search"
        placeholder="Somewhere else"
        autoCorrect={false}
        returnKeyType="done"
        limit={MAX_LENGTHS.PlanProposal.placeText}
        value={values.placeText}
        error={submitCount > 0 ? errors.placeText : null}
        onChangeText={(placeText) => setValues({ ...values, placeText, place: null })}
      />
      {typedPlace !== '' && (
        <OptionRow
          icon="create"
          title={typedPlace}
          description="Use what I typed"
          isSelected={values.place === null}
          onPress={() => setFieldValue('place', null)}
        />
      )}
      {typedPlace !== '' && values.place === null && (
        <>
          <PlaceOptions places={search.places} selectedPlace={null} onSelect={handleSelectResult} />
          {search.isError && (
            <Text variant="small" color="textSecondary">
              Search isn’t available right now.
            </Text>
          )}
        </>
      )}
    </Section>
  );
}
