import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPagedSource } from './pagedSource';

const PAGE_SIZE = 3;

function compareDescending(first, second) {
  return second.sortValue - first.sortValue || second.id.localeCompare(first.id);
}

function createRow(index, sortValue) {
  const id = String(index).padStart(3, '0');
  return { id, sortValue, document: id };
}

/** Opens a list over an in-memory collection of `rowCount` rows, newest first. */
function openList(rowCount) {
  let rows = Array.from({ length: rowCount }, (_, index) => createRow(index, index));
  const listeners = new Set();
  const list = { data: undefined, openedRanges: [], listeners };

  const handle = createPagedSource({
    direction: 'desc',
    pageSize: PAGE_SIZE,
    firstPageSize: PAGE_SIZE,
    createPageSource: (range) => (observer) => {
      const listener = { range, observer };
      listeners.add(listener);
      list.openedRanges.push(range);
      return { stop: () => listeners.delete(listener) };
    },
  })({ onData: (data) => (list.data = data) });

  function sendSnapshots() {
    rows.sort(compareDescending);
    for (const { range, observer } of listeners) {
      const matches = rows
        .filter((row) => !range.startAfter || compareDescending(row, range.startAfter) > 0)
        .filter((row) => !range.endAt || compareDescending(row, range.endAt) <= 0);
      observer.onData(matches.slice(0, range.limit));
    }
  }
  sendSnapshots();

  return Object.assign(list, {
    stop: handle.stop,
    listStoredIds: () => rows.map((row) => row.id),
    loadMore() {
      handle.loadMore();
      sendSnapshots();
    },
    /** A null `sortValue` deletes the row. */
    writeRow(index, sortValue) {
      const newRow = createRow(index, sortValue);
      rows = rows.filter((row) => row.id !== newRow.id);
      if (sortValue !== null) rows.push(newRow);
      sendSnapshots();
    },
  });
}

test('a further page opens one listener, for its own rows', () => {
  const list = openList(10);
  list.loadMore();
  expect(list.data.documents).toEqual(['009', '008', '007', '006', '005', '004']);
  expect(list.openedRanges.map((range) => range.limit)).toEqual([PAGE_SIZE, PAGE_SIZE]);
});

test('a new first row leaves no gap before the second page', () => {
  const list = openList(6);
  list.loadMore();
  list.writeRow(6, 6);
  expect(list.data.documents).toEqual(['006', '005', '004', '003', '002', '001', '000']);
});

test('a deleted row causes no duplicate', () => {
  const list = openList(6);
  list.loadMore();
  list.writeRow(4, null);
  expect(list.data.documents).toEqual(['005', '003', '002', '001', '000']);
});

test('stopping the list stops every page listener', () => {
  const list = openList(10);
  list.loadMore();
  list.writeRow(10, 10);
  list.stop();
  expect(list.listeners.size).toBe(0);
});

test('after any writes and page loads, the list is a prefix of the collection', () => {
  const write = fc.tuple(fc.nat(25), fc.option(fc.nat(15)));
  const steps = fc.array(fc.oneof(fc.constant('loadMore'), write, write), { size: 'medium' });
  const property = fc.property(steps, (generatedSteps) => {
    const list = openList(12);
    for (const step of generatedSteps) {
      if (step === 'loadMore') list.loadMore();
      else list.writeRow(...step);
      const { documents, hasMore } = list.data;
      const expectedLength = hasMore ? documents.length : Infinity;
      expect(documents).toEqual(list.listStoredIds().slice(0, expectedLength));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
