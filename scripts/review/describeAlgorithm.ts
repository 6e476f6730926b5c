import { listRulesInTieOrder } from '../../src/services/algorithm/rankProfiles';
import type { Content } from '../../src/services/content/contentSchema';
import { getById } from '../../src/services/content/getById';
import { listStepNodes } from '../../src/services/content/listStepNodes';
import type {
  Algorithm,
  ProfileRule,
  StepNode,
} from '../../src/services/content/schemas/algorithmSchema';
import { formatCondition, formatSources, formatTags } from './formatContent';
import { formatCellLines, formatTable, formatTitledList, joinBlocks } from './markdown';

export function describeAlgorithm(content: Content, algorithm: Algorithm): string {
  const rules = listRulesInTieOrder(algorithm);
  const { noPatternSummary, mixedSummary } = algorithm;
  return joinBlocks(
    `## ${algorithm.name} algorithm`,
    `Sources: ${formatSources(content, algorithm.sourceIds)}.`,
    drawChart(algorithm),
    `### ${algorithm.name} steps`,
    ...listStepNodes(algorithm).map((step) => describeStep(content, step)),
    `### ${algorithm.name} ranking rules`,
    formatTable(
      [
        'Profile, in tie order',
        'Defining sets',
        'Suggestive sets',
        'Supporting',
        'Excluding',
        'Deciding steps',
      ],
      rules.map((rule) => describeRule(content, algorithm, rule)),
    ),
    formatTitledList(
      'Calculators offered on the result',
      rules.flatMap((rule) => describeCalculatorOffer(content, rule)),
    ),
    `### ${algorithm.name} result notes`,
    formatTable(
      ['When', 'Note'],
      [
        ['No profile is likely', `${noPatternSummary.title}. ${noPatternSummary.text}`],
        ['Several are likely', `${mixedSummary.title}. ${mixedSummary.text}`],
        ...algorithm.resultNotes.map((note) => [
          formatCondition(content, note.condition),
          note.text,
        ]),
      ],
    ),
  );
}

function drawChart(algorithm: Algorithm): string {
  const steps = listStepNodes(algorithm);
  const blockLines = algorithm.blocks.flatMap((block) => [
    `  subgraph block_${block.id}["${block.name}"]`,
    ...steps
      .filter((step) => step.blockId === block.id)
      .map((step) => `    ${step.id}["${step.title}"]`),
    '  end',
  ]);
  const terminalLines = algorithm.nodes
    .filter((node) => node.kind === 'terminal')
    .map((node) => `  ${node.id}(["Ranked profiles"])`);
  const edgeLines = steps.flatMap((step) => [
    ...step.options
      .filter((option) => option.nextNodeId)
      .map((option) => `  ${step.id} -->|"${option.summary}"| ${option.nextNodeId}`),
    `  ${step.id} --> ${step.nextNodeId}`,
  ]);
  return ['```mermaid', 'flowchart TD', ...blockLines, ...terminalLines, ...edgeLines, '```'].join(
    '\n',
  );
}

function describeStep(content: Content, step: StepNode): string {
  return joinBlocks(
    `#### ${step.title}: ${step.prompt}`,
    formatTitledList(`Hints (${formatSources(content, step.sourceIds)})`, step.hint.split('\n')),
    formatTitledList('Causes', step.causes ?? []),
    formatTable(
      ['Answer', 'Meaning', 'Findings', 'Filled by calculator band'],
      step.options.map((option) => [
        option.label,
        option.description,
        formatTags(content, option.findingTags, ' + '),
        Object.entries(step.calculator?.optionIdByBandId ?? {})
          .flatMap(([bandId, optionId]) => (optionId === option.id ? `\`${bandId}\`` : []))
          .join(' '),
      ]),
    ),
  );
}

function describeRule(content: Content, algorithm: Algorithm, rule: ProfileRule): string[] {
  const formatSets = (tagSets: string[][]): string =>
    formatCellLines(tagSets.map((tags) => `• ${formatTags(content, tags, ' + ')}`));
  return [
    getById(content.profiles, rule.profileId).name,
    formatSets(rule.definingTagSets),
    formatSets(rule.suggestiveTagSets),
    formatTags(content, rule.supportingTags, '; '),
    formatTags(content, rule.excludingTags, '; '),
    rule.decidingNodeIds.map((id) => getById(listStepNodes(algorithm), id).title).join('; '),
  ];
}

function describeCalculatorOffer(content: Content, { calculator }: ProfileRule): string[] {
  if (!calculator) return [];
  const overrides = calculator.overrides.map(
    ({ overrideId, condition }) =>
      ` Opens with \`${overrideId}\` ticked when: ${formatCondition(content, condition)}.`,
  );
  const condition = formatCondition(content, calculator.condition);
  return [`${calculator.label}, when: ${condition}.${overrides.join('')}`];
}
