/** Discards the failure of a native call that has no effect on data and no remedy for the user. */
export function ignoreRejection(nativeCall: Promise<void>): void {
  nativeCall.catch(() => undefined);
}
