import { createFileName } from '@/domain/fileName';

import { assertSafeFileName } from './assertSafeFileName';

it.each(['2026/001', '../x', '[a]|b', '施工', 'Q 1'])('accepts the sanitized form of %s', (baseName) => {
  expect(() => assertSafeFileName(createFileName(baseName, 'pdf'))).not.toThrow();
});

it.each(['', '..', '../logo.png', 'a/b.pdf', 'a[1].pdf', 'a|b.pdf'])('refuses "%s"', (fileName) => {
  expect(() => assertSafeFileName(fileName)).toThrow('Unsafe fileName');
});
