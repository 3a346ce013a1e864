import { UTCDate } from '@date-fns/utc';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';

export interface BirthDateFields {
  day: string;
  month: string;
  year: string;
}

export interface BirthDate {
  /** "yyyy-MM-dd", the API's date format. */
  isoDate: string;
  /** "15 June 1999", which reveals a swapped day and month. */
  text: string;
  age: number;
}

/** Returns the reason that `fields` are not a past date, if there is one. */
export function findBirthDateError(fields: BirthDateFields, today: string): string | undefined {
  const { day, month, year } = fields;
  if (!day || !month || !year) return 'Enter the day, month and year.';
  if (year.length < 4) return 'Enter all four digits of the year.';
  if (!isExists(Number(year), Number(month) - 1, Number(day))) {
    return 'That date doesn’t exist. The day comes first, then the month.';
  }
  return formatIsoDate(fields) > today ? 'That date is in the future.' : undefined;
}

export function parseBirthDate(fields: BirthDateFields, today: string): BirthDate {
  const isoDate = formatIsoDate(fields);
  const date = new UTCDate(isoDate);
  return {
    isoDate,
    text: format(date, 'd MMMM yyyy'),
    age: differenceInYears(new UTCDate(today), date),
  };
}

function formatIsoDate({ day, month, year }: BirthDateFields): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
