import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

/** The last match, because an open sheet is rendered after the screen beneath it. */
export async function findControl(role: string, name: string | RegExp) {
  return (await screen.findAllByRole(role, { name })).at(-1);
}

export async function pressControl(role: string | RegExp, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls.at(-1));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl('button', name);
}

export const selectRadio = (name: string | RegExp) => pressControl('radio', name);
export const toggleCheckbox = (name: string | RegExp) => pressControl('checkbox', name);
export const openTab = (name: string) => pressControl(/^(tab|button)$/, name);

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export async function expectNoText(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function expectBanner(title: string, backgroundColor: string) {
  expect((await findControl('heading', title)).parent).toHaveStyle({ backgroundColor });
}

export async function completeOnboarding() {
  await pressButtons('Continue', 'Continue');
  await toggleCheckbox('I understand this is not a diagnosis');
  await pressButtons('Get started');
}

export async function openQuestions() {
  await pressButtons('Scan', 'Take photo');
}

export async function answerQuestions(checkboxes: (string | RegExp)[] = ['Itch']) {
  await openQuestions();
  await selectRadio('Arm');
  await selectRadio('6 hours');
  for (const name of checkboxes) await toggleCheckbox(name);
}

export async function submitScan(checkboxes?: (string | RegExp)[]) {
  await answerQuestions(checkboxes);
  await pressButtons('Submit');
}
