import { createObjectSplitter } from '../compile/objectSplitter';

const splitObject = createObjectSplitter(
  Array.from({ length: 100 }, (_, index) => ({ kind: 'full', lemma: `verb${index}` })),
);

it('moves a frequent field into the template and keeps a rare one', () => {
  expect(splitObject({ kind: 'full', lemma: 'verb0' })).toEqual({
    template: [{ kind: 'full' }, ['lemma']],
    ownValues: ['verb0'],
  });
});

it('leaves out an undefined field', () => {
  expect(splitObject({ kind: 'modal', lemma: undefined })).toEqual({
    template: [{}, ['kind']],
    ownValues: ['modal'],
  });
});
