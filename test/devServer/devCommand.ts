import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** The real `npm run dev`, in its own process group, as a shell runs it. */
export class DevCommand {
  output = '';
  private readonly child;
  private readonly closeEvent;

  constructor(commandArguments: string[]) {
    this.child = spawn('npm', ['run', '--silent', 'dev', '--', ...commandArguments], {
      detached: true,
      env: { ...process.env, FORCE_COLOR: undefined },
    });
    this.closeEvent = once(this.child, 'close');
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', (chunk) => (this.output += chunk));
    }
  }

  async waitForExitCode() {
    const [exitCode] = await this.closeEvent;
    return exitCode;
  }

  /** Signals npm alone, as a process manager does. */
  terminate() {
    this.child.kill('SIGTERM');
  }

  /** Signals every process, as Ctrl-C does. Returns false when none is left. */
  signalProcessGroup(signal: NodeJS.Signals | 0) {
    try {
      return process.kill(-Number(this.child.pid), signal);
    } catch {
      return false;
    }
  }
}
