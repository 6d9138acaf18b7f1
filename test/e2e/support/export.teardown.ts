import { rm } from 'node:fs/promises';

import { test } from '@playwright/test';

import { APP_SOURCE } from './appSource';

test('delete the web export', () => rm(APP_SOURCE, { recursive: true, force: true }));
