/** Runs asynchronous tasks one at a time, in the order of submission. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller handles the rejection; the next task runs regardless.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
