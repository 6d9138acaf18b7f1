import type { AttachExtension } from './audioPlayer';
import type { SystemBridge } from './systemBridge';

/** Failures of a stream that a later connection can resolve. An HTTP error is not one of them. */
const NETWORK_ERROR_CODES = new Set([
  1002, // PlaybackException.ERROR_CODE_BEHIND_LIVE_WINDOW
  1003, // PlaybackException.ERROR_CODE_TIMEOUT
  2001, // PlaybackException.ERROR_CODE_IO_NETWORK_CONNECTION_FAILED
  2002, // PlaybackException.ERROR_CODE_IO_NETWORK_CONNECTION_TIMEOUT
  -1001, // NSURLErrorTimedOut
  -1003, // NSURLErrorCannotFindHost
  -1004, // NSURLErrorCannotConnectToHost
  -1005, // NSURLErrorNetworkConnectionLost
  -1006, // NSURLErrorDNSLookupFailed
  -1009, // NSURLErrorNotConnectedToInternet
  -1018, // NSURLErrorInternationalRoamingOff
  -1019, // NSURLErrorCallIsActive
  -1020, // NSURLErrorDataNotAllowed
]);

export function createAttachExtension(systemBridge: SystemBridge): AttachExtension {
  return (player, source) => {
    systemBridge.attachPlayer(player);
    return {
      getBufferedPositionMs: () => Math.round(systemBridge.getBufferedPositionMs(player)),
      getErrorCode: () =>
        source.type === 'stream' && NETWORK_ERROR_CODES.has(systemBridge.getPlayerErrorCode(player))
          ? 'network'
          : 'source',
      release: () => systemBridge.detachPlayer(player),
    };
  };
}
