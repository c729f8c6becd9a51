export function PlanRunScreen() {
  return null;
}
