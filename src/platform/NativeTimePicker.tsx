export function NativeTimePicker() {
  return null;
}
