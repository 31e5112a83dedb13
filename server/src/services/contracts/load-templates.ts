import type { Settings } from '../../shared/settings.ts';

/** Throws if the operator's templates are faulty. Without any, the libraries for Word are not loaded. */
export async function loadTemplates(settings: Settings): Promise<void> {
  if (settings.CONTRACT_TEMPLATES_DIR) (await import('./contract-templates.ts')).operatorTemplates(settings);
}
