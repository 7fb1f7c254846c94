import { NOW } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { createDraft } from '../lib/draft';
import { createBlankValues } from '../lib/formValues';
import { findDraft, NEW_LOAD_DRAFT_KEY, saveDraft } from './draftStore';

test('repost drafts evict the oldest repost draft and never the new-load draft', () => {
  const draft = createDraft(createBlankValues(NOW));
  saveDraft(NEW_LOAD_DRAFT_KEY, draft);
  for (let index = 0; index < 50; index++) saveDraft(`load-${index}`, draft);

  expect([NEW_LOAD_DRAFT_KEY, 'load-0', 'load-49'].map(findDraft)).toEqual([
    draft,
    undefined,
    draft,
  ]);
});
