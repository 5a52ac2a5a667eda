/** Converts a decimal string from the API to integer fils. */
export function toFils(amount: string | number): number {
  return Math.round(Number(amount) * 100);
}

/** Converts integer fils to a decimal string for the API. */
export function toDecimalString(fils: number): string {
  return (fils / 100).toFixed(2);
}
