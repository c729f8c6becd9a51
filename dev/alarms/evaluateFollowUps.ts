import type { FollowUp } from '../../src/alarms/Alarm';

/** Does what the Kotlin and Swift code do with an action's follow-ups. Earliest first. */
export function evaluateFollowUps(followUps: FollowUp[], actionAtMs: number) {
  return followUps
    .flatMap(({ templateId, points }) => {
      const before = points.findLast(([atMs]) => atMs <= actionAtMs);
      const after = points.find(([atMs]) => atMs >= actionAtMs);
      if (!before || !after) return [];
      const fraction = before === after ? 0 : (actionAtMs - before[0]) / (after[0] - before[0]);
      return { templateId, fireAtMs: Math.ceil(before[1] + fraction * (after[1] - before[1])) };
    })
    .sort((a, b) => a.fireAtMs - b.fireAtMs);
}
