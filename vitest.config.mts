import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The `@/` path prefix of tsconfig.json, which excludes test files and so does not apply to them.
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // The default leaves one core idle, which halves the speed on two.
    maxWorkers: '100%',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/interop/**', 'test/phone/**'],
          testTimeout: 120_000,
        },
      },
      ...['interop', 'phone'].map((name) => ({
        extends: true as const,
        test: {
          name,
          include: [`test/${name}/**/*.test.ts`],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      })),
    ],
  },
});
