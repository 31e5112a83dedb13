import { effect, inject, signal } from '@angular/core';
import type * as z from 'zod';
import { Drafts } from '../../../services/offline/drafts';
import type { Form } from '../../../shared/forms/form';

interface FormDraft<Values> {
  /** Starts the form from these values, with what was typed earlier laid over them. */
  open(key: string, values: Values): Promise<void>;
  forget(): void;
}

/** Keeps what is typed in a form on the device, until it has been sent. */
export function injectFormDraft<Values extends object>(form: Form<z.ZodType, Values>): FormDraft<Values> {
  const drafts = inject(Drafts);
  const openKey = signal<string | undefined>(undefined);
  effect(() => {
    const key = openKey();
    if (key) drafts.save(key, form.dirty() ? form.touchedOf(form.value()) : undefined);
  });
  return {
    async open(key, values): Promise<void> {
      const typed = await drafts.load<Partial<Values>>(key);
      form.reset(values);
      form.patch(typed ?? {});
      openKey.set(key);
    },
    forget(): void {
      drafts.remove(openKey() ?? '');
      openKey.set(undefined);
    },
  };
}
