export function TentPostureListener() {
  return null;
}
