import { fileURLToPath } from 'node:url';

export const drizzleOptions = { casing: 'snake_case' } as const;

export const migrationOptions = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};
