import { formatRange, formatTaxYear, ukTaxYear } from '../calendar';

/** The prior-residence question for a tax year, with the three years named. */
export function priorResidenceQuestion(taxYear: number): string {
  const [first, second, third] = [3, 2, 1].map(back =>
    formatTaxYear(taxYear - back),
  );
  return `Were you UK tax resident in ${first}, ${second} or ${third}?`;
}

export function priorYearsSpan(taxYear: number): string {
  return formatRange({
    from: ukTaxYear(taxYear - 3).from,
    to: ukTaxYear(taxYear - 1).to,
  });
}
