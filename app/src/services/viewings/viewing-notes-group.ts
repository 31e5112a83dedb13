/** The group of drafts that holds the checklists. It stands apart so that finding none loads no more code. */
export const VIEWING_NOTES = 'viewing';
