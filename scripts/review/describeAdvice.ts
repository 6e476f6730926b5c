import type { Content } from '../../src/services/content/contentSchema';
import { getById } from '../../src/services/content/getById';
import type { Profile } from '../../src/services/content/schemas/profileSchema';
import { formatAdvice, formatCondition, formatInterventions, formatSources } from './formatContent';
import { formatCellLines, formatTable, formatTitledList, joinBlocks } from './markdown';

export function describeAlerts(content: Content): string {
  const rows = content.findings.flatMap(({ label, alerts = [] }) =>
    alerts.map((alert) => [
      [
        label,
        alert.condition && formatCondition(content, alert.condition),
        alert.algorithmId && `${getById(content.algorithms, alert.algorithmId).name} algorithm`,
      ]
        .filter(Boolean)
        .join(' + '),
      alert.severity === 'critical' ? 'Time-critical' : 'Caution',
      `**${alert.title}.** ${alert.message}`,
      formatCellLines(alert.actions.map(formatAdvice)),
    ]),
  );
  return joinBlocks(
    '## Alerts',
    'A time-critical alert opens as soon as its finding is entered. All alerts appear above the ranking, whatever the counts.',
    formatTable(['When', 'Level', 'Text', 'Actions'], rows),
  );
}

export function describeConflicts(content: Content): string {
  return joinBlocks(
    '## Conflicts',
    'Advice in alerts and profiles is marked with the `interventions` that it recommends. On a result, and on a profile opened from it, the first matching row below replaces that advice with its reason.',
    formatTable(
      ['Withholds', 'When', 'Reason shown instead', 'Source'],
      content.conflicts.map((conflict) => [
        formatInterventions(conflict.interventions),
        formatCondition(content, conflict.condition),
        conflict.reason,
        formatSources(content, conflict.sourceIds),
      ]),
    ),
  );
}

export function describeProfiles(content: Content): string {
  return joinBlocks(
    '## Profiles',
    'Management marked ▶ also appears on the result, as a first action of a likely profile.',
    ...content.profiles.map((profile) => describeProfile(content, profile)),
  );
}

function describeProfile(content: Content, profile: Profile): string {
  return joinBlocks(
    `### ${profile.name}`,
    `${profile.description} (${formatSources(content, profile.sourceIds)})`,
    formatTitledList('Key findings', profile.keyFindings),
    formatTitledList('Pitfalls', profile.pitfalls),
    formatTitledList(
      'Management, in order',
      profile.management.map((item) => `${item.isFirstAction ? '▶ ' : ''}${formatAdvice(item)}`),
    ),
    formatTitledList('Avoid', profile.contraindications),
  );
}
