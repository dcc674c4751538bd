#panel {
  color: light-dark(#18211d, #eef1f0);
  font:
    14px BricolageGrotesque-Medium,
    sans-serif;
  accent-color: light-dark(#0a7f58, #44c391);
}

#panel h1 {
  margin: 0;
  font:
    22px BricolageGrotesque-Bold,
    sans-serif;
}

#panel h2 {
  margin: 14px 4px 6px;
  color: light-dark(#0a6f4d, #44c391);
  font:
    12px JetBrainsMono-Regular,
    monospace;
}

#panel .card {
  padding: 8px 14px;
  border-radius: 16px;
  background: light-dark(#fff, #1b2023);
}

#panel :is(label, .buttons) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 38px;
}

#panel :is(button, select, input[type='datetime-local']) {
  height: 30px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#f3f6f4, #232a2d);
  color: inherit;
  font: inherit;
}

#panel select {
  max-width: 70%;
}

#panel .buttons button {
  flex: auto;
  background: light-dark(#e6f4ed, #163528);
  color: light-dark(#0a6f4d, #44c391);
  cursor: pointer;
}

#panel button:active {
  opacity: 0.7;
}

#panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
}

#panel p {
  margin: 6px 0;
}

#panel [role='alert'] {
  color: light-dark(#c2352b, #ff8a80);
}
