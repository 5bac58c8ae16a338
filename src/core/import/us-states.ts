import { isCountryCode } from '../countries';
import type { CountryReader } from './country-cell';

const STATE_CODES = new Set(
  'AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY'.split(
    ' ',
  ),
);

/** In a column that also holds NY or TX, CA is as likely California as Canada. */
export function mindingUsStates(
  readCountry: CountryReader,
  cells: readonly string[],
): CountryReader {
  const isState = (cell: string): boolean =>
    STATE_CODES.has(cell.toUpperCase());
  if (
    !cells.some(cell => isState(cell) && !isCountryCode(cell.toUpperCase()))
  ) {
    return readCountry;
  }
  return cell => {
    const codes = readCountry(cell);
    return codes.length > 0 && isState(cell) ? [...codes, 'US'] : codes;
  };
}
