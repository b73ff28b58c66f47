import { getDialingPrefix } from '@/domain/account/phoneNumber';
import { createDestinationSchema, normalizeCode } from '@/domain/account/signInCode';

function parseAddress(channel, address, regionCode = undefined) {
  const { data, error } = createDestinationSchema(regionCode).safeParse({ channel, address });
  return data?.address ?? error.issues[0].message;
}

test.each([
  ['+44 7400 123456', 'US', '+447400123456'],
  ['+44 07400 123456', 'GB', '+447400123456'],
  ['07400-123456', 'GB', '+447400123456'],
  ['0048 512 345 678', 'GB', '+48512345678'],
  ['+٢٠١٠٠١٢٣٤٥٦٧', '', '+201001234567'],
  ['07400 123456', '', 'invalid_phone_number'],
  ['+44 ', 'GB', 'invalid_phone_number'],
  // A landline and a premium-rate number.
  ['+44 121 234 5678', 'GB', 'invalid_phone_number'],
  ['+44 901 234 5678', 'GB', 'invalid_phone_number'],
])('the phone number %j in the region %j gives %s', (text, regionCode, expected) => {
  expect(parseAddress('phone', text, regionCode)).toBe(expected);
});

test.each([
  [' Name+Tag@Example.COM ', 'name+tag@example.com'],
  ['name@example', 'invalid_email'],
  ['a@example.com, b@example.com', 'invalid_email'],
  ['a@example.com\r\nBcc: b@example.com', 'invalid_email'],
])('the e-mail address %j gives %s', (text, expected) => {
  expect(parseAddress('email', text)).toBe(expected);
});

test.each([
  ['012 345', '012345'],
  ['012345 is your code. It works for 10 minutes.', '012345'],
  ['０１２３４５', '012345'],
  ['٠١٢٣٤٥', '012345'],
])('the typed code %j is %s', (text, expected) => {
  expect(normalizeCode(text)).toBe(expected);
});

test.each([
  ['PL', '+48 '],
  ['419', '+'],
  ['', '+'],
])('the region %j has the dialing prefix %j', (regionCode, expected) => {
  expect(getDialingPrefix(regionCode)).toBe(expected);
});
