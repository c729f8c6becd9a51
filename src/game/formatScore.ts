/** "1,860", "−50". */
export function formatScore(score: number): string {
  return `${score < 0 ? '−' : ''}${Math.abs(score)}`.replace(/(\d)(?=(\d{3})+$)/g, '$1,');
}

/** "+100", "−50", "0". */
export function formatPoints(points: number): string {
  return `${points > 0 ? '+' : ''}${formatScore(points)}`;
}
