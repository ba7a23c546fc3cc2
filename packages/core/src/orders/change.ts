import { invalid } from '../calls/index';
import { totalOf, type TenderAmount } from './payments';

export function changeFor(
  cashGivenCents: number | undefined,
  payments: readonly TenderAmount[],
  showAmount: (cents: number) => string,
): number {
  if (cashGivenCents === undefined) return 0;
  const cashCents = totalOf(payments, 'cash');
  if (cashCents === 0) throw invalid('Cash was given, but nothing is paid in cash.', 'cashGivenCents');
  if (cashGivenCents < cashCents)
    throw invalid(`That is ${showAmount(cashCents - cashGivenCents)} short.`, 'cashGivenCents');
  return cashGivenCents - cashCents;
}

const NOTES = [5, 10, 20, 50, 100];

/** The next round sums above what is due, by notes of its own size, so that it suits yen as well as dollars. */
export function likelyCashAmounts(dueCents: number, decimals: number): number[] {
  if (dueCents <= 0) return [];
  const unit = Math.max(10 ** decimals, 10 ** (String(dueCents).length - 2));
  const roundedUp = NOTES.map((note) => Math.ceil(dueCents / (note * unit)) * note * unit);
  return [...new Set(roundedUp)]
    .filter((cents) => cents > dueCents)
    .sort((a, b) => a - b)
    .slice(0, 3);
}
