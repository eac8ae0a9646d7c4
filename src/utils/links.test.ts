import { splitAtLinks } from './links';

test.each([
  ['See https://example.com/a?b=1#c.', ['https://example.com/a?b=1#c']],
  [
    '(https://example.com/a), https://example.org',
    ['https://example.com/a', 'https://example.org'],
  ],
  ['HTTPS://example.com\nThanks', ['HTTPS://example.com']],
  ['http://example.com javascript:alert(1) millrace://orders', []],
  ['Type https:// first', []],
])('finds the links in %j', (text, expectedLinks) => {
  const links = splitAtLinks(text).filter(({ isLink }) => isLink);

  expect(links.map((link) => link.text)).toEqual(expectedLinks);
});

test('keeps the text around a link', () => {
  const segments = splitAtLinks('See https://example.com, please.');

  expect(segments.map(({ text }) => text)).toEqual(['See ', 'https://example.com', ', please.']);
});
