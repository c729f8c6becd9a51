export function PlanStepScreen() {
  return null;
}
