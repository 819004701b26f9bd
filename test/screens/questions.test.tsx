import { act, screen } from '@testing-library/react-native';

import { scanStore } from '@/stores/scanStore';

import { buildSettings } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getOnlyScan, server, services, simulateFullDisk } from '../support/testEnvironment';
import {
  answerQuestions,
  expectText,
  fillField,
  findControl,
  openQuestions,
  pressButtons,
  selectRadio,
} from '../support/userActions';

test('Submit names each missing answer and saves nothing', async () => {
  await renderApp();
  await openQuestions();

  await pressButtons('Submit');

  await expectText('Choose where the mark is.');
  await expectText('Enter a number of hours from 0 to 720.');
  expect(scanStore.getItems()).toEqual([]);
});

test('hours out of range get an inline message while typing', async () => {
  await renderApp();
  await openQuestions();

  await fillField('Hours since noticed', '900');

  await expectText('Enter a number of hours from 0 to 720.');
});

test('typed hours, name and note are normalized when saved', async () => {
  await renderApp({ settings: buildSettings({ persons: ['Sam'] }) });
  await answerQuestions();
  await fillField('Hours since noticed', '12,5');
  await selectRadio('Add a person');
  await fillField('Name', ' sam ');
  await fillField('Note', ' At the lake ');

  await pressButtons('Submit');

  await expectText('Your result');
  expect(getOnlyScan()).toMatchObject({
    hoursSinceNoticed: 13,
    personLabel: 'Sam',
    note: 'At the lake',
  });
});

test('a warning sign shows its advice before Submit', async () => {
  await renderApp();

  await answerQuestions(['Near an eye']);

  await expectText('See a doctor today');
});

test('harmless answers show no green banner before the photo is analyzed', async () => {
  await renderApp();

  await answerQuestions(['Itch']);

  expect(screen.queryByText('No warning signs reported')).toBeNull();
});

test('a double tap on Submit creates and uploads one scan', async () => {
  await renderApp();
  await answerQuestions();
  const { onClick } = (await findControl('button', 'Submit')).props;

  await act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));

  await expectText('Your result');
  expect(scanStore.getItems()).toHaveLength(1);
  expect(server.uploads).toHaveLength(1);
});

test('a full disk shows a message, keeps the answers and leaves no photo behind', async () => {
  await renderApp();
  await answerQuestions();
  simulateFullDisk();

  await pressButtons('Submit');

  await expectText(/Free up some space/);
  expect(await findControl('checkbox', 'Itch')).toBeChecked();
  expect(services.fileStorage.photos.size).toBe(0);
});

test('closing with unsaved answers asks first, and keeps them if declined', async () => {
  await renderApp();
  await answerQuestions();

  await pressButtons('Back', 'Close', 'Keep editing');

  expect(await findControl('checkbox', 'Itch')).toBeChecked();
});

test('a discarded draft does not reappear in the next scan', async () => {
  await renderApp();
  await answerQuestions();
  await pressButtons('Back', 'Close', 'Discard');

  await openQuestions();

  expect(await findControl('checkbox', 'Itch')).not.toBeChecked();
});
