/** amount × numerator ÷ denominator, rounded half up. In BigInt, because the product can pass 2^53. */
export function scaleHalfUp(amount: number, numerator: number, denominator: number): number {
  return Number((2n * BigInt(amount) * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator)));
}

/** The same, rounded down. */
export function scaleDown(amount: number, numerator: number, denominator: number): number {
  return Number((BigInt(amount) * BigInt(numerator)) / BigInt(denominator));
}

/**
 * Splits an amount in proportion to the weights, by largest remainder, with ties going to the earlier part.
 * The parts add up exactly, and none passes its weight unless the amount passes their sum.
 */
export function allocate(amountCents: number, weights: readonly number[]): number[] {
  if (amountCents === 0) return weights.map(() => 0);
  const whole = weights.reduce((total, weight) => total + BigInt(weight), 0n);
  const parts = weights.map((weight) => {
    const scaled = BigInt(amountCents) * BigInt(weight);
    return { cents: Number(scaled / whole), remainder: scaled % whole };
  });
  const leftOver = parts.reduce((rest, part) => rest - part.cents, amountCents);
  const byRemainder = parts.map((part, position) => ({ part, position }));
  byRemainder.sort((a, b) => Number(b.part.remainder - a.part.remainder) || a.position - b.position);
  for (const { part } of byRemainder.slice(0, leftOver)) part.cents += 1;
  return parts.map((part) => part.cents);
}
