/** Holds commands until the state that they need has been restored, then runs them in order. */
export interface CommandBuffer {
  /** Runs `command` at once after flushCommands or discardCommands. */
  runCommand(command: () => void): void;
  flushCommands(): void;
  discardCommands(): void;
  isBuffering(): boolean;
}

export function createCommandBuffer(): CommandBuffer {
  let commands: (() => void)[] | null = [];

  return {
    isBuffering: () => commands !== null,
    runCommand(command) {
      if (commands === null) command();
      else commands.push(command);
    },
    flushCommands() {
      const bufferedCommands = commands;
      commands = null;
      bufferedCommands?.forEach((command) => command());
    },
    discardCommands() {
      commands = null;
    },
  };
}
