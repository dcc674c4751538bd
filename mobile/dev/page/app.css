:root {
  color-scheme: light dark;
  -webkit-tap-highlight-color: transparent;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}

body {
  background: light-dark(#eef2f0, #14171a);
  color: light-dark(#18211d, #eef1f0);
}

#root {
  display: flex;
  flex-direction: column;
  isolation: isolate;
  user-select: none;
}

/* A phone draws neither scrollbar gutters nor focus outlines around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * SafeAreaProvider measures an element that is padded by env(safe-area-inset-*), which a page
 * cannot set. These are the insets of a phone with a camera cutout and a home indicator.
 */
[style*='env(safe-area-inset-top)'] {
  padding: 54px 0 34px !important;
}

/* A covered screen keeps its size, as on a phone. At zero height, FlashList mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab stays painted behind the active one, where a flow would count it as visible. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* Scrolling an element into view would scroll the drawer's container, which a phone cannot do. */
#root [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* Without this rule, the browser takes a touch on a drag handle for scrolling. */
[data-testid*='drag-handle'] {
  touch-action: none;
}

.loading {
  margin: auto;
  padding: 24px;
  font:
    15px BricolageGrotesque-Regular,
    sans-serif;
  text-align: center;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.loading h1 {
  margin: 0;
  font:
    28px BricolageGrotesque-Bold,
    sans-serif;
}

.loading span {
  color: light-dark(#0a7f58, #44c391);
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 1;
  pointer-events: none;
}

/* Generated content, so that a text locator in a flow never matches the status bar. */
.system-bars::before {
  content: attr(data-time);
  position: absolute;
  top: 19px;
  left: 38px;
  font:
    16px BricolageGrotesque-SemiBold,
    sans-serif;
}

.system-bars > div {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
}

.camera-cutout {
  top: 11px;
  width: 120px;
  height: 35px;
  background: #000;
}

.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: currentcolor;
}
