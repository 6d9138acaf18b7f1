import type { FetchFunction } from '@/services/device/streamProbe';
import type { NetworkMonitor } from '@/services/networkMonitor';

import type { Hardware } from './hardware';
import { sendRequest } from './serverRequests';
import { getRelayUrl, UPSTREAM_STATUS_HEADER } from '../server/protocol';

export function createBrowserNetworkMonitor({ store }: Hardware): NetworkMonitor {
  return {
    isConnected: () => !store.getState().isAirplaneModeOn,
    subscribe: (listener) =>
      store.subscribe(({ isAirplaneModeOn }, previousState) => {
        if (isAirplaneModeOn !== previousState.isAirplaneModeOn) listener(!isAirplaneModeOn);
      }),
  };
}

/** A GET that, like one from a phone, needs no CORS header. */
export const fetchThroughRelay: FetchFunction = async (url, { signal }) => {
  const { body, headers } = await sendRequest(getRelayUrl(url), { signal });
  const status = headers.get(UPSTREAM_STATUS_HEADER);
  if (status === null) throw new TypeError(`fetch failed: url=${url}`);
  return { status: Number(status), statusText: '', headers, body };
};
