import { inject, Injector } from '@angular/core';
import { Drafts } from '../offline/drafts';
import { VIEWING_NOTES } from './viewing-notes-group';

/** Goes on sending the checklists that an earlier run of the app left. */
export async function resumeViewingNotes(): Promise<void> {
  const injector = inject(Injector);
  const kept = await inject(Drafts).loadGroup(VIEWING_NOTES);
  // If the code cannot be fetched, they go once the agenda is opened.
  const code = kept.length > 0 && (await import('./viewing-notes').catch(() => undefined));
  if (code) injector.get(code.ViewingNotes);
}
