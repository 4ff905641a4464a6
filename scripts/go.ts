// Usage: tsx scripts/go.ts <go arguments>. Runs go in server/ with the OCR settings.
import { startGoProcess } from './goProcess';

const goProcess = startGoProcess(process.argv.slice(2));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, goProcess.stop);
}
goProcess.exited.then(process.exit);
