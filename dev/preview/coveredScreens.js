/**
 * On a phone, a covered screen keeps its layout. The router's web stack sets display: none instead,
 * so FlashList measures each row as 0 high and mounts them all. This restores the phone's behavior.
 */
export function keepCoveredScreenLayout() {
  const style = document.createElement('style');
  style.textContent =
    '#root [style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
