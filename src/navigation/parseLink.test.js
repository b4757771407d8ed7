import { parseLink } from './parseLink';

test('reads the encoded address and the code of a log-in link', () => {
  expect(
    parseLink('arnika://login?email=mara%2Bstrom%40example.com&code=012345'),
  ).toEqual({
    name: 'LogIn',
    params: { email: 'mara+strom@example.com', code: '012345' },
  });
});

test('reads the referral code of a sign-up link', () => {
  expect(parseLink('arnika://sign-up?referralCode=K7M4QX2P')).toEqual({
    name: 'SignUp',
    params: { referralCode: 'K7M4QX2P' },
  });
});

test.each([
  null,
  'arnika://',
  'arnika://%E0%A4%A',
  'arnika://Tabs/Profile',
  'arnika://login?email=mara%40example.com',
  'arnika://login?email=a%40example.com&email=b%40example.com&code=123456',
  'https://example.com/login?email=mara%40example.com&code=123456',
])('ignores %s', url => {
  expect(parseLink(url)).toBeNull();
});
