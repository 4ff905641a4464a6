import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { waitUntilHealthy } from './waitUntilHealthy';

/** The length of a clock tick in /proc, which is the same on every Linux architecture. */
const TICK_MS = 10;

interface ServiceOptions {
  command: string[];
  environment: Record<string, string>;
  url: string;
  healthPath?: string;
}

/** A server process for the benchmarks and the fault tests. Its measurements need Linux. */
export class ServiceProcess {
  /** Everything that the process has printed, across restarts. */
  output = '';
  private child?: ChildProcess;

  constructor(private readonly options: ServiceOptions) {}

  get url(): string {
    return this.options.url;
  }

  async start() {
    const [command, ...args] = this.options.command;
    const child = spawn(command, args, {
      env: { PATH: process.env.PATH, ...this.options.environment },
    });
    this.child = child;
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (this.output += chunk));
    }
    await Promise.race([
      waitUntilHealthy(this.url, this.options.healthPath),
      once(child, 'exit').then(() => {
        throw new Error(`${command} exited during start-up:\n${this.output}`);
      }),
    ]);
  }

  /** Resolves to the exit code, or to null if the signal ended the process. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    const child = this.child;
    if (child && child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'exit');
    }
    return child?.exitCode ?? null;
  }

  getCpuTimeMs(): number {
    const [userTicks, systemTicks] = this.readProcFile('stat')
      .split(' ')
      .slice(13, 15)
      .map(Number);
    return (userTicks + systemTicks) * TICK_MS;
  }

  getPeakMemoryMb(): number {
    return (
      Number(this.readProcFile('status').match(/VmHWM:\s+(\d+) kB/)?.[1]) / 1024
    );
  }

  private readProcFile(fileName: string): string {
    return readFileSync(`/proc/${this.child?.pid}/${fileName}`, 'utf8');
  }
}
