import {
  emailFormSchema,
  extractCode,
  firstNameFormSchema,
  passwordSignInFormSchema,
} from '@/utils/accountSchemas';

const isValidPassword = (password: string) =>
  passwordSignInFormSchema.safeParse({ email: 'mara@example.com', password }).success;

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailFormSchema.parse({ email: ' Mara@Example.com ' })).toEqual({ email: 'mara@example.com' });
});

test.each(['mara+shop@example.co.uk', 'o’neill@example.com', 'mara@bücher.example'])(
  'accepts the address %s',
  (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(true);
  },
);

test.each(['', 'mara', 'mara@example', 'mara@example,com', 'mara@example..com', 'ma ra@example.com'])(
  'rejects the address "%s"',
  (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  },
);

test.each([
  ['7 characters', 'a'.repeat(7), false],
  ['8 characters', 'a'.repeat(8), true],
  ['4 emoji, which are 8 UTF-16 units', '🍓'.repeat(4), false],
  ['72 bytes', 'ü'.repeat(36), true],
  ['74 bytes', 'ü'.repeat(37), false],
])('validates a password of %s', (_name, password, expected) => {
  expect(isValidPassword(password)).toBe(expected);
});

test('a blank first name becomes null', () => {
  expect(firstNameFormSchema.parse({ firstName: '  ' })).toEqual({ firstName: null });
});

test.each([
  [40, true],
  [41, false],
])('validates a first name of %i code points', (length, expected) => {
  expect(firstNameFormSchema.safeParse({ firstName: '🍓'.repeat(length) }).success).toBe(expected);
});

test.each([
  ['042', '042'],
  ['042 917', '042917'],
  ['0429171', '042917'],
  ['Valid for 10 minutes: 042917.', '042917'],
  ['no digits', ''],
])('extractCode reads "%s" as "%s"', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
