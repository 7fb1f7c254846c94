import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPagedSource, toPageRows } from './pagedSource';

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

  function createSource(visibleRowIds) {
    return createPagedSource({
      direction: 'desc',
      pageSize: PAGE_SIZE,
      getInitialRows: () => (list.data ? toPageRows(list.data) : []),
      visibleRowIds,
      createPageSource: (range) => (observer) => {
        const listener = { range, observer };
        listeners.add(listener);
        list.openedRanges.push(range);
        return { stop: () => listeners.delete(listener) };
      },
    });
  }
  const observer = { onData: (data) => (list.data = data), onOutOfSync() {} };
  let source = createSource([]);
  let handle = source(observer);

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
    stop: () => handle.stop(),
    loseSync: () => listeners.forEach((listener) => listener.observer.onOutOfSync()),
    restart(visibleRowIds) {
      handle.stop();
      source = createSource(visibleRowIds);
      handle = source(observer);
      sendSnapshots();
    },
    retry() {
      handle.stop();
      handle = source(observer);
      sendSnapshots();
    },
    showRows(rowIds) {
      handle.setVisibleRowIds(rowIds);
      sendSnapshots();
    },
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

/** Opens ten pages, with the rows from 029 down to 000. */
function openLongList() {
  const list = openList(10 * PAGE_SIZE);
  for (let pageCount = 1; pageCount < 10; pageCount += 1) list.loadMore();
  return list;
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

test('only the visible page, its neighbours and the last page keep a listener', () => {
  const list = openLongList();
  list.showRows(['016']);
  const startIds = [...list.listeners].map(({ range }) => range.startAfter.id);
  expect(startIds).toEqual(['021', '018', '015', '003']);
});

test('a restart keeps every row and reads only four pages', () => {
  const list = openLongList();
  list.openedRanges.length = 0;
  list.restart(['016']);
  expect(list.data.documents).toEqual(list.listStoredIds());
  expect(list.openedRanges).toHaveLength(4);
});

test('a retry after an error keeps the visible pages', () => {
  const list = openLongList();
  list.showRows(['016']);
  list.retry();
  expect(list.listeners.size).toBe(4);
});

test('a list that missed many rows starts again from its first page', () => {
  const list = openLongList();
  list.stop();
  for (let index = 30; index < 200; index += 1) list.writeRow(index, index);
  list.restart(['029']);
  expect(list.data).toMatchObject({ documents: ['199', '198', '197'], hasMore: true });
  expect(Math.max(...list.openedRanges.map((range) => range.limit))).toBe(4 * PAGE_SIZE);
});

test('a list that gets many rows while live keeps them all', () => {
  const list = openLongList();
  for (let index = 30; index < 200; index += 1) list.writeRow(index, index);
  expect(list.data.documents).toEqual(list.listStoredIds());
});

test('a page that grew while live keeps the later pages after it misses one row', () => {
  const list = openLongList();
  for (let index = 30; index < 39; index += 1) list.writeRow(index, index);
  list.loseSync();
  list.writeRow(39, 39);
  expect(list.data.documents).toEqual(list.listStoredIds());
});

test('a page that is requested while out of sync loads after the resync', () => {
  const list = openList(10);
  list.loseSync();
  list.loadMore();
  expect(list.data.documents).toHaveLength(2 * PAGE_SIZE);
});

test('a saved list without cursors starts at its first page', () => {
  const list = openLongList();
  list.data = { documents: list.data.documents, hasMore: true };
  list.restart(['016']);
  expect(list.data).toMatchObject({ documents: ['029', '028', '027'], hasMore: true });
});

test('a paused page drops a deleted row when the visible rows come near', () => {
  const list = openLongList();
  list.showRows(['010']);
  list.writeRow(28, null);
  list.showRows(['025']);
  expect(list.data.documents).not.toContain('028');
});

test('a row that moves out of a paused page shows once, at its new index', () => {
  const list = openLongList();
  list.showRows(['029']);
  list.writeRow(10, 99);
  expect(list.data.documents).toEqual(list.listStoredIds());
});

const rowIndexArbitrary = fc.nat(35);
const visibleIdsArbitrary = rowIndexArbitrary.map((index) => [createRow(index).id]);
const loadMoreStep = fc.constant(['loadMore']);
const writeStep = fc.tuple(fc.constant('writeRow'), rowIndexArbitrary, fc.option(fc.nat(30)));
const scrollStep = fc.tuple(fc.constantFrom('showRows', 'restart'), visibleIdsArbitrary);

function expectPrefixOfCollection(list) {
  const { documents, hasMore } = list.data;
  expect(documents).toEqual(list.listStoredIds().slice(0, hasMore ? documents.length : Infinity));
}

test('after any writes and page loads, the list is a prefix of the collection', () => {
  const steps = fc.array(fc.oneof(loadMoreStep, writeStep, writeStep), { size: 'medium' });
  const property = fc.property(steps, (generatedSteps) => {
    const list = openList(12);
    for (const [method, ...args] of generatedSteps) {
      list[method](...args);
      expectPrefixOfCollection(list);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('after any pauses and restarts, resuming every page gives a prefix of the collection', () => {
  const steps = fc.array(fc.oneof(loadMoreStep, writeStep, scrollStep), { size: 'medium' });
  const property = fc.property(steps, (generatedSteps) => {
    const list = openList(24);
    for (const [method, ...args] of generatedSteps) list[method](...args);
    list.showRows([]);
    expectPrefixOfCollection(list);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
