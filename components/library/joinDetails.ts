type Detail = string | number | false | null | undefined;

/** Lists independent facts on one line, leaving out absent ones: `2023 · 18 tracks · 1 h 12 min`. */
export function joinDetails(details: readonly Detail[], separator = ' · '): string {
  return details.filter(Boolean).join(separator);
}
