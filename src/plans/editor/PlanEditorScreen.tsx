export function PlanEditorScreen() {
  return null;
}
