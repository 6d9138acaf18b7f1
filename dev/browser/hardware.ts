import { createStore, type StoreApi } from 'zustand/vanilla';

import { createJsonRequest, requestJson } from './serverRequests';
import { ROUTES, type HardwareSettings, type HardwareState } from '../server/protocol';

export interface Hardware {
  store: StoreApi<HardwareState>;
  /** The store changes after the server has applied the change, so the app is never ahead of it. */
  changeSettings(change: Partial<HardwareSettings>): Promise<void>;
}

export async function loadHardware(): Promise<Hardware> {
  const initialState = await requestJson<HardwareState>(ROUTES.hardware);
  const store = createStore(() => initialState);

  return {
    store,
    async changeSettings(change) {
      const request = createJsonRequest('PATCH', change);
      store.setState(await requestJson<HardwareState>(ROUTES.hardware, request));
    },
  };
}
