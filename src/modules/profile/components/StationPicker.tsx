import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ChoiceChips, Notice, OptionRow, TextField, useAnnouncement } from '@/components';
import { CITY_LABELS, formatStationName } from '@/modules/shared/profileText';
import type { City, StationOption, StationSummary } from '@/store/api/generatedApi';
import { useListStationsQuery } from '@/store/profile/api';
import { SPACING } from '@/theme';

import { listChoices } from '../choices';
import { StationListFallback } from './StationListFallback';
import { buildStationIndex, searchStations, type StationMatch } from '../stationSearch';

// Short enough to need no virtualised list. Typing more narrows the rest.
const MAX_RESULT_COUNT = 20;

interface StationPickerProps {
  value: StationSummary | null;
  errorNotice?: ReactNode;
  onChange: (station: StationSummary) => void;
}

export function StationPicker({ value, errorNotice, onChange }: StationPickerProps): ReactNode {
  const [city, setCity] = useState<City>(value?.city ?? 'tokyo');
  const [searchText, setSearchText] = useState('');
  const query = useListStationsQuery({ city });
  const stations = query.currentData?.stations;
  const index = useMemo(() => buildStationIndex(stations ?? []), [stations]);

  const matches = searchStations(index, searchText).slice(0, MAX_RESULT_COUNT);
  const selectedStation = stations?.find((station) => station.id === value?.id);
  const isSelectionListed = matches.some(({ station }) => station === selectedStation);
  if (selectedStation && !isSelectionListed && !searchText.trim()) {
    matches.unshift({ station: selectedStation });
  }

  function selectStation({ id, name }: StationOption): void {
    Keyboard.dismiss();
    onChange({ id, name, city });
  }

  return (
    <>
      <ChoiceChips
        label="City"
        choices={listChoices(CITY_LABELS)}
        value={city}
        onChange={setCity}
      />
      <TextField
        label="Search stations"
        isLabelHidden
        icon="search"
        placeholder="Station or area"
        value={searchText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        onChangeText={setSearchText}
      />
      {errorNotice}
      {value && value.city !== city && (
        <Notice
          icon="location"
          text={`Until you pick another, your station is ${formatStationName(value)}.`}
        />
      )}
      {!stations && (
        <StationListFallback
          error={query.isFetching ? undefined : query.error}
          onRetry={query.refetch}
        />
      )}
      {stations && matches.length === 0 && <NoMatchNotice city={city} />}
      {matches.length > 0 && (
        <View role="radiogroup" aria-label="Stations" style={styles.list}>
          {matches.map((match) => (
            <OptionRow
              key={match.station.id}
              icon="train"
              title={match.station.name}
              titleNote={match.station.nameJa}
              description={describeMatch(match)}
              isSelected={match.station === selectedStation}
              onPress={() => selectStation(match.station)}
            />
          ))}
        </View>
      )}
    </>
  );
}

function NoMatchNotice({ city }: { city: City }): ReactNode {
  const text = `Nothing by that name in ${CITY_LABELS[city]}. Try a station nearby, or another city.`;
  useAnnouncement(text);
  return <Notice icon="train" text={text} />;
}

function describeMatch({ station: { lines }, alias }: StationMatch): string {
  if (alias) return `The station for ${alias}`;
  const localLine = lines.find((line) => !line.includes('Shinkansen')) ?? '';
  const lineName = localLine.replace(/^(Tokyo|Osaka) Metro /, '');
  return lines.length > 1 ? `${lineName} and more` : lineName;
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
