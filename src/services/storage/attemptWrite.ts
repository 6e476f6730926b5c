/** Runs `write` and returns false if it throws, so that the caller can report the failure. */
export function attemptWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}
