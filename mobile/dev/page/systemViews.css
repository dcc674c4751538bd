/* The dev panel's drawings of notifications, widgets and the Live Activity. */

#panel summary {
  padding: 10px 0;
  cursor: pointer;
}

#panel small {
  color: light-dark(#59635e, #a8b0ad);
  font:
    11px JetBrainsMono-Regular,
    monospace;
}

#panel b {
  font-family: BricolageGrotesque-Bold, sans-serif;
  font-weight: normal;
}

#panel time {
  font-family: JetBrainsMono-SemiBold, monospace;
  white-space: nowrap;
}

.notification {
  border-top: 1px solid light-dark(#e1e7e4, #2c3338);
  overflow-wrap: anywhere;
}

.notification :is(small, b) {
  display: block;
}

.wallpaper {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin: 6px -8px 0;
  padding: 6px;
  border-radius: 24px;
  background: light-dark(#c3d3cb, #090b0c);
  font-size: 12px;
}

.wallpaper a {
  box-sizing: border-box;
  cursor: pointer;
}

.badge-row {
  display: flex;
  align-items: center;
  gap: 6px;
}

.badge {
  flex: none;
  min-width: 20px;
  padding: 3px 4px;
  border-radius: 7px;
  font:
    11px BricolageGrotesque-Bold,
    sans-serif;
  text-align: center;
}

.truncated {
  flex: 1;
  overflow: hidden;
  color: light-dark(#59635e, #a8b0ad);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.widget,
.lock-card {
  padding: 12px;
  border-radius: 20px;
  background: light-dark(#fff, #1b2023);
}

.widget {
  display: flex;
  gap: 12px;
  height: 140px;
}

.widget-small {
  width: 140px;
}

.widget-next,
.widget-later {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.widget-next {
  flex: 3;
  gap: 2px;
}

.widget-next b {
  max-height: 2.4em;
  margin-bottom: auto;
  overflow: hidden;
  font-size: 14px;
  line-height: 1.2;
}

.widget-next time {
  font-size: 22px;
}

.widget-later {
  flex: 4;
  gap: 12px;
}

.lock-card b {
  color: light-dark(#18211d, #eef1f0);
  font-size: 15px;
}

.lock-card time {
  font-size: 20px;
}

.island {
  justify-content: space-between;
  justify-self: center;
  width: 200px;
  padding: 8px 12px;
  border-radius: 20px;
  background: #000;
  box-shadow: 0 0 0 1px #2c3338;
  color: #fff;
}
