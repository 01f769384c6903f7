/*
 * In a browser, the stack hides a covered screen with `display: none`. FlashList then measures
 * each row as 0 px high and mounts them all. This keeps the screen's layout, as a phone does.
 */
div[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
}
