import { buildNetwork, buildRoute, buildTrip } from '../../test/builders';
import { toGeneratorRule, type GeneratorForm } from './generatorForm';
import type { GeneratorRule, Route } from './model';
import {
  createScheduleDrafts,
  planScheduleSave,
  runGenerator,
  type ScheduleDrafts,
} from './scheduleDraft';
import { setTrips } from './scheduleEdits';
import { getTrips } from './trips';

function createDrafts(route: Route): ScheduleDrafts {
  return createScheduleDrafts(route, buildNetwork({ routes: [route] }).stops);
}

function editWeekendForm(route: Route, changes: Partial<GeneratorForm>): ScheduleDrafts {
  const drafts = createDrafts(route);
  const form = { ...drafts.weekend.form, ...changes };
  return { ...drafts, weekend: { ...drafts.weekend, mode: 'repeat', form, isFormEdited: true } };
}

function buildRouteWithRule(rule: GeneratorRule): Route {
  return setTrips(buildRoute(), 'weekday', [buildTrip('06:00 06:10')], rule);
}

test('only a schedule with trips and no rule opens as a list', () => {
  const { weekday, weekend } = createDrafts(buildRoute({ weekday: ['07:00 07:10'] }));

  expect([weekday.mode, weekend.mode]).toEqual(['list', 'repeat']);
});

test('a rule that ends on the next day is restored', () => {
  const rule = { first: 360, last: 1530, intervalMin: 30, offsets: [0, 10] };

  const { form } = createDrafts(buildRouteWithRule(rule)).weekday;

  expect(form).toMatchObject({ last: 90, endsNextDay: true });
  expect(toGeneratorRule(form)).toEqual(rule);
});

test('a rule whose first offset is not 0 is restored with the same times', () => {
  const route = buildRouteWithRule({ first: 360, last: 420, intervalMin: 30, offsets: [5, 15] });

  expect(toGeneratorRule(createDrafts(route).weekday.form)).toEqual({
    first: 365,
    last: 425,
    intervalMin: 30,
    offsets: [0, 10],
  });
});

test('missing stop records still give one offset per visit', () => {
  const { form } = createScheduleDrafts(buildRoute(), new Map()).weekday;

  expect(toGeneratorRule(form).offsets).toEqual([0, 0]);
});

test('runGenerator gives each trip the days of the form', () => {
  const { form } = editWeekendForm(buildRoute(), { last: 420, daysOfWeek: [6] }).weekend;

  expect(runGenerator(form, [])).toMatchObject({ generatedTrips: [{ daysOfWeek: [6] }] });
});

test('planScheduleSave leaves out a generator that is hidden and unedited', () => {
  const route = buildRoute();

  expect(planScheduleSave(route, createDrafts(route), 'weekday').dayTypes).toEqual(['weekday']);
});

test('planScheduleSave includes an edited generator of a hidden day type', () => {
  const route = buildRoute();

  const plan = planScheduleSave(route, editWeekendForm(route, { intervalText: '60' }), 'weekday');

  expect(getTrips(plan.route, 'weekend')).toHaveLength(3);
});

test('planScheduleSave names the hidden day type that has an error', () => {
  const route = buildRoute();

  const plan = planScheduleSave(route, editWeekendForm(route, { intervalText: '' }), 'weekday');

  expect(plan.error).toBe('Weekend: The interval must be between 1 and 240 minutes.');
});

test('planScheduleSave refuses an append beyond the trip limit', () => {
  const route = buildRoute({ weekend: Array.from({ length: 2000 }, () => '05:00 05:10') });

  const plan = planScheduleSave(route, editWeekendForm(route, { mergeMode: 'append' }), 'weekend');

  expect(plan.error).toBe('A schedule can have up to 2,000 trips.');
});
