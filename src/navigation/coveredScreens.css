/*
 * React Navigation hides a covered screen with `display: none`. Every row of a FlashList then measures zero,
 * so the list draws all of them and loses its place. A covered screen keeps its layout here, unseen.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
