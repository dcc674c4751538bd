:root {
  color-scheme: light dark;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  background: light-dark(#d5dbd8, #090b0c);
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 0;
  border-radius: 52px;
  box-shadow:
    0 0 0 8px light-dark(#18211d, #2c3338),
    0 24px 60px rgb(0 0 0 / 25%);
}

#panel {
  width: 320px;
  max-height: calc(100dvh - 32px);
  overflow-y: auto;
}

.panel-toggle {
  display: none;
}

@media (width < 800px) {
  .phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }

  /* A transparent target over the status bar, where the app has no controls. */
  .panel-toggle {
    display: block;
    position: fixed;
    top: 0;
    left: 0;
    width: 100%;
    height: 48px;
    margin: 0;
    appearance: none;
    cursor: pointer;
  }

  #panel {
    display: none;
    position: fixed;
    inset: 54px 0 0;
    width: auto;
    max-height: none;
    padding: 16px;
    background: inherit;
  }

  .panel-toggle:checked + #panel {
    display: block;
  }
}
