export function getRunKey(algorithmId: string, runId: string): string {
  return `runs/${algorithmId}/${runId}`;
}
