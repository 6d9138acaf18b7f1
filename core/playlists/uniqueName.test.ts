import { describe, expect, test } from 'vitest';

import { createUniqueName } from './uniqueName';

describe('createUniqueName', () => {
  test('trims an unused name', () => {
    expect(createUniqueName('  Drive ', ['Focus'])).toBe('Drive');
  });

  test('numbers a name that is in use in any letter case', () => {
    expect(createUniqueName('Drive', ['DRIVE', 'drive (2)'])).toBe('Drive (3)');
  });

  test('truncates to 60 characters, the number included, without splitting one', () => {
    const longName = '🎵'.repeat(70);

    expect(createUniqueName(longName, [])).toBe('🎵'.repeat(60));
    expect(createUniqueName(longName, ['🎵'.repeat(60)])).toBe(`${'🎵'.repeat(56)} (2)`);
  });
});
