export function DistanceScreen() {
  return null;
}
