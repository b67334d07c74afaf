import { extractDigits } from '../../utils/extractDigits';

it.each([
  '0123456789',
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '０１２３４５６７８９',
  'Code: 01234-56789 😀',
])('reads %s', (text) => {
  expect(extractDigits(text)).toBe('0123456789');
});
