import type { ProfileRefusal } from '../rules/profiles';

export type Fault =
  | 'readFailed'
  | 'writeFailed'
  | 'newerFormat'
  | ProfileRefusal;

export class StoreError extends Error {
  readonly fault: Fault;

  constructor(fault: Fault, cause?: unknown) {
    super(fault, { cause });
    this.fault = fault;
  }
}

export class ReadFailed extends StoreError {
  constructor(cause?: unknown) {
    super('readFailed', cause);
  }
}

export class WriteFailed extends StoreError {
  constructor(cause?: unknown) {
    super('writeFailed', cause);
  }
}
