import type { Command } from 'commander';

/** Loading the whole server takes a second and 100 MB, so each command is loaded only when it is asked for. */
export const COMMANDS: Record<string, () => Promise<Command>> = {
  serve: async () => (await import('./serve.ts')).serveCommand,
  curator: async () => (await import('./curator.ts')).curatorCommand,
  import: async () => (await import('./import.ts')).importCommand,
  city: async () => (await import('./city.ts')).cityCommand,
  'contract-templates': async () => (await import('./contract-templates.ts')).contractTemplatesCommand,
  backup: async () => (await import('./backup.ts')).backupCommand,
  restore: async () => (await import('./backup.ts')).restoreCommand,
  doctor: async () => (await import('./doctor.ts')).doctorCommand,
};
