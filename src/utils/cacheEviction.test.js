import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../tests/support/propertyOptions';
import {selectEvictedIds} from './cacheEviction';

const MEGABYTE = 1024 * 1024;

const anyCache = fc
  .array(
    fc.record({
      byteCount: fc.constantFrom(0, 2000, MEGABYTE),
      isPending: fc.boolean(),
    }),
    {maxLength: 300, size: 'max'},
  )
  .map(records => records.map((record, id) => ({...record, id})));

const evict = entries => {
  const evictedIds = selectEvictedIds(
    entries,
    new Set(entries.filter(entry => entry.isPending).map(entry => entry.id)),
  );
  return {
    kept: entries.filter(({id}) => !evictedIds.includes(id)),
    evicted: entries.filter(({id}) => evictedIds.includes(id)),
  };
};

it('evicts the least recently used of 201 documents', () => {
  const entries = Array.from({length: 201}, (_, id) => ({id, byteCount: 1}));

  expect(selectEvictedIds(entries, new Set([0]))).toEqual([1]);
});

it('keeps at most 200 documents and 50 MB', () => {
  fc.assert(
    fc.property(anyCache, entries => {
      const {kept} = evict(entries);
      expect(kept.length).toBeLessThanOrEqual(200);
      expect(
        kept.reduce((sum, entry) => sum + entry.byteCount, 0),
      ).toBeLessThanOrEqual(50 * MEGABYTE);
    }),
    PROPERTY_OPTIONS,
  );
});

it('evicts no pending document while it keeps another kind', () => {
  fc.assert(
    fc.property(anyCache, entries => {
      const {kept, evicted} = evict(entries);
      expect(
        evicted.some(entry => entry.isPending) &&
          kept.some(entry => !entry.isPending),
      ).toBe(false);
    }),
    PROPERTY_OPTIONS,
  );
});
