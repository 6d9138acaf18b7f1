import { test } from '@playwright/test';

import { exportWebApp } from '@/dev/server/expoCli';

import { APP_SOURCE } from './appSource';

test('create the production web export', () => exportWebApp(APP_SOURCE));
