export function clampNumber(value, min, max) {
  // The directive lets gesture callbacks call this function on the UI thread.
  'worklet';
  return Math.min(Math.max(value, min), max);
}
