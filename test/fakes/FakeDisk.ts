/**
 * - `reject`: the operation fails and has no effect.
 * - `partial`: it takes effect, a multi-part one only in part, and then fails.
 * - `crash` and `partialCrash`: the same, and every later operation fails too, as if the app had been killed.
 */
export const FAULT_KINDS = ['reject', 'partial', 'crash', 'partialCrash'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

/** What the fake key-value store and the fake files share: a count of write operations, and their faults. */
export class FakeDisk {
  operationCount = 0;
  isFull = false;
  private fault: { kind: FaultKind; operationIndex: number } | null = null;

  /** `offset` counts write operations from now. */
  injectFault(kind: FaultKind, offset: number) {
    this.fault = { kind, operationIndex: this.operationCount + offset };
  }

  clearFault() {
    this.fault = null;
  }

  async write(...parts: (() => void)[]) {
    if (this.isFull) throw new Error('The disk is full');
    await this.mutate(...parts);
  }

  /** An operation that needs no free space. */
  async mutate(...parts: (() => void)[]) {
    const operationIndex = this.operationCount++;
    const { fault } = this;
    if (fault?.operationIndex === operationIndex) {
      if (fault.kind.startsWith('partial'))
        parts.slice(0, Math.ceil(parts.length / 2)).forEach((part) => part());
      throw new Error(`Injected fault of kind ${fault.kind}`);
    }
    const hasCrashed = fault && /crash/i.test(fault.kind) && operationIndex > fault.operationIndex;
    if (hasCrashed) throw new Error('The app has stopped');
    parts.forEach((part) => part());
  }
}
