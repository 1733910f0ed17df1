@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 48px);
  margin: auto;
  border-radius: 40px;
  box-shadow:
    0 0 0 8px #0f172a,
    0 24px 60px rgb(15 23 42 / 35%);
}
#root:has(.phone-frame) {
  background: #dfe4ee;
}

/*
 * As on a phone, a covered screen or inactive tab keeps its layout and is not drawn. Without a layout,
 * FlashList would mount every row.
 */
#root [aria-hidden='true']:is([style*='display: none;'], .invisible) {
  display: flex !important;
  visibility: hidden;
}

/* As on a phone, a drawing is laid out and stacked like any other view. */
svg {
  position: relative;
  flex-shrink: 0;
}
