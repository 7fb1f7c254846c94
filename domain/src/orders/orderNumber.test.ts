import { expect, test } from 'vitest';
import { formatOrderNumber } from './orderNumber';

test('groups the first twelve characters of the id', () => {
  expect(formatOrderNumber('9a43cb07-6329-4471-b2dc-52e97dd51e07')).toBe('9A43 CB07 6329');
});
