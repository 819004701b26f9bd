import { format } from 'node:util';

// Importing this module fails any test that logs a warning or an error.

/** Both come from @gorhom/bottom-sheet: one in every development build, one only under Jest. */
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|scrollable node handle/;

let messages: string[];

beforeEach(() => {
  messages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  expect(messages.filter((message) => !LIBRARY_WARNING_PATTERN.test(message))).toEqual([]);
});
