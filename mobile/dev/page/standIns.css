.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  pointer-events: none;
}

.map[data-interactive='true'] {
  cursor: grab;
  pointer-events: auto;
  touch-action: none;
}

.map-layer {
  position: absolute;
  inset: 0;
  transform-origin: 0 0;
  will-change: transform;
}

.map-layer > svg {
  position: absolute;
  overflow: visible;
  pointer-events: none;
}

.map-line {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map-marker {
  position: absolute;
  top: 0;
  left: 0;
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
  cursor: pointer;
}

.picker {
  align-self: center;
  width: min(100%, 340px);
  color: light-dark(#18211d, #eef1f0);
  font:
    16px BricolageGrotesque-Medium,
    sans-serif;
}

.picker :is(button, select) {
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  appearance: none;
  cursor: pointer;
}

.picker option {
  background: Canvas;
  font-size: 16px;
}

.picker-header {
  display: flex;
}

.picker-header select {
  padding-left: 8px;
  field-sizing: content;
  font:
    17px BricolageGrotesque-Bold,
    sans-serif;
}

.picker-header select:last-of-type {
  margin-right: auto;
}

.picker-header button {
  width: 44px;
  color: var(--accent);
  font-size: 28px;
}

/* Six rows of days, so that the height is the same for every month. */
.picker-days {
  display: grid;
  grid-template: 24px repeat(6, 44px) / repeat(7, 1fr);
  place-items: center;
}

.picker-days span {
  color: light-dark(#656e69, #939b97);
  font:
    12px JetBrainsMono-Regular,
    monospace;
}

.picker-days button {
  width: min(100%, 44px);
  border-radius: 22px;
}

.picker-days button[aria-pressed='true'] {
  background: var(--accent);
  color: light-dark(#fff, #0b1f17);
}

.picker-days button:disabled {
  opacity: 0.3;
  cursor: default;
}

.picker-time {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 24px 0;
  font:
    36px JetBrainsMono-SemiBold,
    monospace;
}

.picker-time select {
  height: 76px;
  padding: 0 22px;
  border-radius: 16px;
  background: color-mix(in srgb, var(--accent) 12%, transparent);
  text-align: center;
}
