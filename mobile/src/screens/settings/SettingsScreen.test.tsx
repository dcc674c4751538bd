import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { LICENCE_GROUPS } from './licences';
import { PRIVACY_TOPICS } from './privacyTopics';
import { SettingsScreen } from './SettingsScreen';

test('Settings shows the next holiday', async () => {
  await renderComponent(<SettingsScreen />, {
    seedStores: ({ actions }) =>
      actions.saveHolidays([{ date: '2027-01-01' }, { date: '2027-02-15' }]),
  });

  expect(screen.getByText('next: Mon 15 Feb')).toBeOnTheScreen();
});

test('Settings limits the default lead time to 60 minutes', async () => {
  const { stores } = await renderComponent(<SettingsScreen />);

  await pressButton(/^Default reminder/);
  fireEvent.changeText(screen.getByLabelText('Lead time in minutes'), '75');
  await pressButton('Save');

  expect(stores.settingsStore.getState().defaultLeadMin).toBe(60);
});

test('Settings cannot save a default lead time of 0', async () => {
  await renderComponent(<SettingsScreen />);

  await pressButton(/^Default reminder/);
  fireEvent.changeText(screen.getByLabelText('Lead time in minutes'), '0');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Settings reports a failed write and keeps the saved lead time', async () => {
  const settingsStorage = {
    getItem: async () => null,
    setItem: () => Promise.reject(new Error('Disk full')),
  };
  const { stores } = await renderComponent(<SettingsScreen />, { services: { settingsStorage } });

  await pressButton(/^Default reminder/);
  await pressButton('5 min');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Nothing was saved' })).toBeOnTheScreen();
  expect(stores.settingsStore.getState().defaultLeadMin).toBe(10);
});

test('every licence has a text', () => {
  const licences = LICENCE_GROUPS.flatMap(group => group.licences);

  expect(licences.filter(({ paragraphs }) => paragraphs.length === 0)).toEqual([]);
});

test('docs/privacy.md has the text of the Privacy screen', () => {
  const markdown = readFileSync(path.join(__dirname, '../../../../docs/privacy.md'), 'utf8');
  const topicTexts = PRIVACY_TOPICS.map(({ title, paragraphs }) =>
    [title, ...paragraphs].join(' '),
  );

  const sections = markdown.split('\n## ').slice(1);

  expect(sections.map(section => section.replace(/\s+/g, ' ').trim())).toEqual(topicTexts);
});
