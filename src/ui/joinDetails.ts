/** "8:00 total · 1 flip". Skips the parts that are not strings or are empty. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
