import { readFileSync } from 'node:fs';

import { buildStationIndex, searchStations } from './stationSearch';

function readRows(fileName) {
  const text = readFileSync(`server/src/ippuku/locations/data/${fileName}`, 'utf8');
  const [, ...lines] = text.trim().split(/\r?\n/);
  return lines.map((line) => line.split(','));
}

const ALIAS_ROWS = readRows('station_aliases.csv');
const STATIONS = readRows('stations.csv').map(([id, city, name, nameJa, , , lines]) => ({
  id,
  city,
  name,
  nameJa,
  lines: lines.split('|'),
  aliases: ALIAS_ROWS.filter(([stationId]) => stationId === id).map(([, alias]) => alias),
}));
const INDEXES = Object.fromEntries(
  ['tokyo', 'osaka', 'kyoto'].map((city) => [
    city,
    buildStationIndex(STATIONS.filter((station) => station.city === city)),
  ]),
);

function searchNames(city, query) {
  return searchStations(INDEXES[city], query).map(({ station }) => station.name);
}

test.each([
  ['tokyo', '  SHIBUYA ', 'Shibuya'],
  ['tokyo', 'Ｓｈｉｂｕｙａ', 'Shibuya'],
  ['tokyo', 'shimo kitazawa', 'Shimo-Kitazawa'],
  ['tokyo', 'shimokitazawa', 'Shimo-Kitazawa'],
  ['tokyo', '渋谷', 'Shibuya'],
  ['tokyo', '渋谷駅', 'Shibuya'],
  ['tokyo', '霞ケ関', 'Kasumigaseki'],
  ['tokyo', '霞ヶ関', 'Kasumigaseki'],
  ['tokyo', 'Kōenji', 'Koenji'],
  ['tokyo', 'Kouenji', 'Koenji'],
  ['tokyo', 'Ootemachi', 'Otemachi'],
  ['tokyo', 'Ohtemachi', 'Otemachi'],
  ['tokyo', 'Yuurakuchou', 'Yurakucho'],
  ['tokyo', 'Shinbashi', 'Shimbashi'],
  ['tokyo', 'Shimbashi', 'Shimbashi'],
  ['osaka', 'Nanba', 'Namba'],
  ['osaka', 'nam', 'Namba'],
  ['tokyo', 'Shinjuku 3-chome', 'Shinjuku-sanchome'],
  ['tokyo', 'shinjuku 3', 'Shinjuku-sanchome'],
  ['tokyo', '新宿3丁目', 'Shinjuku-sanchome'],
  ['tokyo', 'Aoyama 1-chōme', 'Aoyama-itchome'],
  ['osaka', 'Tanimachi yonchome', 'Tanimachi 4-chome'],
  ['tokyo', 'Shibuya Station', 'Shibuya'],
  ['tokyo', 'shibuya sta.', 'Shibuya'],
  ['tokyo', 'shibuya stati', 'Shibuya'],
  ['tokyo', 'Tokyo station', 'Tokyo'],
  ['tokyo', 'JR Shinjuku', 'Shinjuku'],
  ['tokyo', 'JR Tokyo', 'Tokyo'],
  ['osaka', 'JR Osaka Station', 'Osaka'],
  ['kyoto', 'Kintetsu Kyoto', 'Kyoto'],
  ['kyoto', 'JR京都駅', 'Kyoto'],
  ['tokyo', 'Tokyo Metro Ginza', 'Ginza'],
  ['tokyo', '東京メトロ銀座', 'Ginza'],
  ['tokyo', 'Seibu Shinjuku', 'Seibu-Shinjuku'],
  ['osaka', 'Hankyu Osaka-Umeda Station', 'Umeda'],
  ['osaka', 'Dōtonbori', 'Namba'],
  ['osaka', 'dotombori', 'Namba'],
  ['tokyo', 'golden gai', 'Shinjuku-sanchome'],
  ['kyoto', 'philosophers path', 'Keage'],
])('in %s, "%s" finds %s first', (city, query, expectedName) => {
  expect(searchNames(city, query)[0]).toBe(expectedName);
});

test('exact ranks before prefix, and prefix before substring', () => {
  const names = searchNames('tokyo', 'ginza');

  expect(names.slice(0, 3)).toEqual(['Ginza', 'Ginza-itchome', 'Higashi-ginza']);
});

test('a blank query lists the stations by line count', () => {
  const lineCounts = searchStations(INDEXES.tokyo, ' ').map(({ station }) => station.lines.length);

  expect(lineCounts[0]).toBeGreaterThan(10);
  expect(lineCounts).toEqual([...lineCounts].sort((first, second) => second - first));
});

test('a match through a neighbourhood names it', () => {
  expect(searchStations(INDEXES.osaka, 'doton')[0].alias).toBe('Dotonbori');
});

test('a station of another city is not found', () => {
  expect(searchNames('kyoto', 'Shibuya')).toEqual([]);
});

test('every station is among the first three results for its own names and aliases', () => {
  const missedQueries = STATIONS.flatMap(({ city, name, nameJa, aliases }) =>
    [name, nameJa, ...aliases].filter(
      (query) => !searchNames(city, query).slice(0, 3).includes(name),
    ),
  );

  expect(missedQueries).toEqual([]);
});
