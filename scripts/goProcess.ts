import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { getOcrEnvironment } from './ocrEnvironment';

export interface GoProcess {
  /** Resolves to the exit code. */
  exited: Promise<number>;
  stop(): Promise<number>;
}

/** Starts the go command in server/ with the OCR settings. */
export function startGoProcess(
  args: string[],
  environment: Record<string, string> = {},
): GoProcess {
  // `go run` does not forward signals to the program, so both get their own process group.
  const child = spawn('go', args, {
    cwd: path.resolve(__dirname, '../server'),
    env: { ...getOcrEnvironment(), ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
  });
  const exited = once(child, 'exit').then(([code]) => code ?? 1);
  let isStopping = false;
  return {
    exited,
    stop() {
      const isRunning = child.exitCode === null && child.signalCode === null;
      if (child.pid && isRunning && !isStopping) {
        isStopping = true;
        process.kill(-child.pid, 'SIGINT');
      }
      return exited;
    },
  };
}
