import type { Content } from '../content/contentSchema';
import type { AlgorithmId } from '../content/schemas/algorithmSchema';
import { matchesCondition } from './matchesCondition';
import { resolveAdvice } from './resolveAdvice';
import type { ResultAlert, RunResult } from './runResult';

/** Returns the alerts that `findingTags` raise: critical ones first, then in content order. */
export function listAlerts(
  content: Content,
  algorithmId: AlgorithmId,
  findingTags: readonly string[],
): ResultAlert[] {
  const critical: ResultAlert[] = [];
  const cautions: ResultAlert[] = [];
  for (const finding of content.findings) {
    if (!finding.alerts || !findingTags.includes(finding.tag)) continue;
    for (const alert of finding.alerts) {
      if (alert.algorithmId && alert.algorithmId !== algorithmId) continue;
      if (alert.condition && !matchesCondition(alert.condition, findingTags)) continue;
      const { id, severity, title, message } = alert;
      const actions = resolveAdvice(content, alert.actions, findingTags);
      (severity === 'critical' ? critical : cautions).push({
        id,
        severity,
        title,
        message,
        actions,
      });
    }
  }
  return [...critical, ...cautions];
}

export function listCriticalAlerts({ alerts }: RunResult): ResultAlert[] {
  return alerts.filter(({ severity }) => severity === 'critical');
}
