html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

:root {
  color-scheme: light dark;
}

#root {
  display: flex;
}

/* Inter replaces the phone's system font. react-native-web sets dir="auto" on each Text and TextInput. */
body,
body [dir='auto'],
body svg text,
body .leaflet-container {
  font-family: 'Inter Variable', sans-serif;
}

/* On a phone, a text shrinks beside its siblings only if its style says so. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A phone draws no scrollbar track, focus ring on an input or tap highlight. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

[dir='auto']:is(input, textarea) {
  min-width: 0;
  outline: none;
}

/* A phone keeps a covered screen laid out. Without a layout, a virtualised list loses its scroll position. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's multiline input starts at one line and grows with its text. */
textarea[dir='auto'] {
  field-sizing: content;
}

.status-bar,
.clock,
.home-indicator {
  position: fixed;
  z-index: 10000;
  color: white;
  fill: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

/* The inverse of a sheet's grey backdrop is the same grey. */
body:has([role='dialog'][aria-modal='true']:not([aria-hidden='true'] *)) :is(.status-bar, .clock) {
  mix-blend-mode: normal;
}

.status-bar {
  top: 0;
  right: 0;
  width: 390px;
}

.clock {
  top: 16px;
  left: 40px;
  font-size: 16px;
  font-weight: 600;
}

.clock::before {
  content: '9:41';
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.system-banner {
  position: fixed;
  z-index: 10001;
  top: 6px;
  right: 8px;
  left: 8px;
  display: grid;
  gap: 2px;
  padding: 8px 16px;
  border-radius: 18px;
  background: light-dark(#f4f4f6, #3a3a3c);
  box-shadow: 0 8px 28px rgb(0 0 0 / 28%);
  font-size: 14px;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.system-banner strong {
  font-size: 12px;
}

.leaflet-container[data-interactive='false'] {
  pointer-events: none;
}

/* Leaflet raises each svg in its panes, which would cover the icon on a marker's shape. */
.leaflet-map-pane .leaflet-marker-icon svg {
  z-index: auto;
}

/* Leaflet's additive blending draws bright seams where one tile layer lies over another. */
.leaflet-container .leaflet-layer img.leaflet-tile {
  mix-blend-mode: normal;
}
