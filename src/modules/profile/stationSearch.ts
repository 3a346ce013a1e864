/** Finds stations by the ways that visitors spell them. */
import type { StationOption } from '@/store/api/generatedApi';

export interface StationMatch {
  station: StationOption;
  /** The neighbourhood that matched, if the station's own name matched less well. */
  alias?: string;
}

/** One name of a station, with the search key of each of its spellings. */
interface IndexEntry extends StationMatch {
  keys: string[];
}

/** The readings of the numbered districts, as in Shinjuku-sanchome and Tanimachi 4-chome. */
const CHOME_SPELLINGS = [
  ['1chome', 'itchome', 'icchome', 'ichichome'],
  ['2chome', 'nichome'],
  ['3chome', 'sanchome'],
  ['4chome', 'yonchome'],
  ['5chome', 'gochome'],
  ['6chome', 'rokuchome'],
  ['7chome', 'nanachome'],
  ['9chome', 'kyuchome'],
  ...Array.from('一二三四五六七八九', (numeral, index) => [`${index + 1}丁目`, `${numeral}丁目`]),
];

const OPERATOR_PREFIX =
  /^(?:tokyo|osaka|kyoto|metro|subway|jr|toei|tokyu|keio|seibu|tobu|keisei|keikyu|odakyu|hankyu|hanshin|keihan|kintetsu|nankai|hankai|randen|keifuku|eizan|東京|大阪|メトロ|地下鉄|都営|東急|京王|西武|東武|京成|京急|小田急|阪急|阪神|京阪|近鉄|南海)(?:line)?/;

// Includes each stage of typing "station", so that the results do not vanish halfway.
const STATION_SUFFIX = /(?:[\s-](?:st|sta|stat|stati|statio|stn|eki)\.?|station|駅)$/;

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s\-\u2010-\u2015\u2212'’.,/()・]/g;

function buildSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(SEPARATORS, '')
    .replace(/ヶ/g, 'ケ')
    .replace(/oh(?![aeiou])/g, 'o')
    .replace(/o[ou]+/g, 'o')
    .replace(/([aiu])\1+/g, '$1')
    .replace(/m(?=[bmp])/g, 'n');
}

/** Returns a key for each spelling, so that the unfinished "nam" or "shinjuku 3" is a prefix too. */
function listNameKeys(name: string): string[] {
  const key = buildSearchKey(name);
  const keys = [key, key.replace(/n(?=[bmp])/g, 'm'), buildSearchKey(name.replace(/\(.*\)/, ''))];
  for (const spellings of CHOME_SPELLINGS) {
    const found = spellings.find((spelling) => key.includes(spelling));
    if (found) keys.push(...spellings.map((spelling) => key.replace(found, spelling)));
  }
  return keys;
}

/** Orders `stations` by line count, which is the order of equally good matches. */
export function buildStationIndex(stations: readonly StationOption[]): IndexEntry[] {
  return [...stations]
    .sort((first, second) => second.lines.length - first.lines.length)
    .flatMap((station) => [
      { station, keys: [...listNameKeys(station.name), ...listNameKeys(station.nameJa)] },
      ...station.aliases.map((alias) => ({ station, alias, keys: listNameKeys(alias) })),
    ]);
}

/** Returns exact, then prefix, then substring matches. A blank `query` lists every station. */
export function searchStations(index: readonly IndexEntry[], query: string): StationMatch[] {
  const text = query.normalize('NFKC').toLowerCase().trim();
  const key = buildSearchKey(text.replace(STATION_SUFFIX, '') || text);
  return findMatchesAfterOperators(index, key);
}

/** Drops one prefix per attempt, because Seibu-Shinjuku and the Kyoto of "JR Kyoto" are stations. */
function findMatchesAfterOperators(index: readonly IndexEntry[], queryKey: string): StationMatch[] {
  const matches = findMatches(index, queryKey);
  const remainingKey = queryKey.replace(OPERATOR_PREFIX, '');
  if (matches.length > 0 || remainingKey === queryKey || !remainingKey) return matches;
  return findMatchesAfterOperators(index, remainingKey);
}

function findMatches(index: readonly IndexEntry[], queryKey: string): StationMatch[] {
  const predicates = [
    (key: string) => key === queryKey,
    (key: string) => key.startsWith(queryKey),
    (key: string) => key.includes(queryKey),
  ];
  const matchesById = new Map<string, StationMatch>();
  for (const isMatch of predicates) {
    for (const { station, alias, keys } of index) {
      if (!matchesById.has(station.id) && keys.some(isMatch)) {
        matchesById.set(station.id, { station, alias });
      }
    }
  }
  return [...matchesById.values()];
}
