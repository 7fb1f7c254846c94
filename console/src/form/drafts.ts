export type FormValues = Record<string, string>;

/**
 * Unsent form values by `draftKey`, so that they survive navigation. They are kept in memory only,
 * because they include ID numbers.
 */
export const drafts = new Map<string, FormValues>();

/** The `request_id` of each submission whose outcome is unknown, by `draftKey`. */
export const pendingRequestIds = new Map<string, string>();
