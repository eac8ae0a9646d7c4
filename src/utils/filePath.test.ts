import { buildFilePath } from './filePath';

test.each([
  ['시험성적서 (최종).pdf', '시험성적서 (최종).pdf'],
  ['100% pure #2 🌽.pdf', '100% pure #2 🌽.pdf'],
  ['../../tokens', '.._.._tokens'],
  ['..', '_'],
  ['', '_'],
  ['a\nb|c.pdf', 'a_b_c.pdf'],
  ['COA [final].pdf', 'COA (final).pdf'],
])('buildFilePath stores the name %j as %j', (name, expectedName) => {
  expect(buildFilePath('downloads', name)).toBe(`downloads/${expectedName}`);
});

test('buildFilePath truncates a name to 255 bytes and keeps its extension', () => {
  expect(buildFilePath(`${'가'.repeat(200)}.pdf`)).toBe(`${'가'.repeat(83)}.pdf`);
});
