import { EventEmitter } from 'node:events';

/** An Expo module with the given functions. `emitEvent` stands in for its native side. */
export function createFakeNativeModule(functions = {}) {
  const events = new EventEmitter();
  return {
    ...functions,
    addListener(eventName, listener) {
      events.on(`native:${eventName}`, listener);
      return { remove: () => events.off(`native:${eventName}`, listener) };
    },
    // The prefix keeps Node from throwing for an event named `error`.
    emitEvent: (eventName, event = null) => events.emit(`native:${eventName}`, event),
    hasListeners: () => events.eventNames().length > 0,
  };
}
