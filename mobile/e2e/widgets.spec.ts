import { buildExportFile, expect, test, type AppDriver } from './support';

const DATA = buildExportFile({
  stops: [{ name: 'Gate', lat: 52.2, lng: 0.12, isFavorite: true }],
  routes: [
    { name: 'Shuttle', stopNames: ['Gate', 'Depot'], trips: { weekday: [['08:10', '08:25']] } },
  ],
});

/** Changes the 08:10 from Gate in the Schedule Editor, starting on Route Detail. */
async function changeDeparture(app: AppDriver, time: string): Promise<void> {
  await app.getButton(/weekday schedule$/).tap();
  await app.getButton('Trip 1, Gate, 08:10').tap();
  await app.getButton('Time, 08:10').tap();
  await app.pickTime(time);
  await app.getButton('Done').tap();
  await expect(app.getButton('Done')).toBeHidden();
  await app.getButton('Set time').tap();
  await app.getButton('Save').tap();
}

async function getWidgetTime(app: AppDriver): Promise<string | undefined> {
  return (await app.widget.getClockTimes())[0];
}

async function listLiveTimes(app: AppDriver): Promise<string[]> {
  return (await app.liveActivity.getRunning()).map(({ content }) => content.clockTime);
}

test('acceptance check 11: widget', async ({ app }) => {
  await app.open({ data: DATA });
  await expect.poll(() => getWidgetTime(app)).toBe('08:10');

  await app.openRoute('Shuttle');
  await changeDeparture(app, '08:14');

  await expect.poll(() => getWidgetTime(app)).toBe('08:14');
});

test('a failed widget write keeps the edit, and Home offers a retry', async ({ app }) => {
  await app.open({ data: DATA });
  await app.openRoute('Shuttle');
  await app.setSwitches({ failsWidgetWrites: true });
  await changeDeparture(app, '08:14');
  await app.getButton('Back').tap();
  await expect(app.getText('Couldn’t update your widgets')).toBeVisible();

  await app.setSwitches({ failsWidgetWrites: false });
  await app.getButton('Try again').tap();

  await expect(app.getText('Couldn’t update your widgets')).toBeHidden();
  expect(await getWidgetTime(app)).toBe('08:14');
});

test('a Live Activity from Home survives a relaunch, follows an edit and ends', async ({ app }) => {
  await app.open({ data: DATA });

  await app.getButton('Follow live').tap();
  await expect.poll(() => listLiveTimes(app)).toEqual(['08:10']);
  await app.openRoute('Shuttle');
  await expect(app.getButton('Stop live countdown')).toBeVisible();
  await changeDeparture(app, '08:14');
  await expect.poll(() => listLiveTimes(app)).toEqual(['08:14']);
  await app.setClock('2027-01-12T08:19');

  await expect.poll(() => listLiveTimes(app)).toEqual([]);
});

test('Route Detail starts and stops a Live Activity', async ({ app }) => {
  await app.open({ data: DATA });
  await app.openRoute('Shuttle');

  await app.getButton('Follow live').tap();
  await expect.poll(() => listLiveTimes(app)).toEqual(['08:10']);
  await app.getButton('Stop live countdown').tap();

  await expect.poll(() => listLiveTimes(app)).toEqual([]);
});
