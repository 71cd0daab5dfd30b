/** Runs one asynchronous operation at a time. Starting another aborts the current one. */
export class ExclusiveTask {
  private controller = new AbortController();
  private completion: Promise<unknown> = Promise.resolve();

  startOperation<Result>(operation: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    this.abortOperation();
    this.controller = new AbortController();
    const result = operation(this.controller.signal);
    this.completion = result;
    return result;
  }

  abortOperation(): void {
    this.controller.abort();
  }

  /** Also waits for any operation that replaces the current one. */
  async waitUntilIdle(): Promise<void> {
    let awaitedCompletion;
    while (awaitedCompletion !== this.completion) {
      awaitedCompletion = this.completion;
      await awaitedCompletion;
    }
  }
}
