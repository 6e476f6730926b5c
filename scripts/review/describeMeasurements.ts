import { getPoints } from '../../src/services/calculators/evaluateScore';
import { formatDiameters } from '../../src/services/calculators/fieldUnits';
import { listThresholds } from '../../src/services/calculators/listThresholds';
import { formatValue } from '../../src/services/calculators/quantity';
import type { Content } from '../../src/services/content/contentSchema';
import { getById } from '../../src/services/content/getById';
import type {
  Calculator,
  MeasurementCalculator,
  ScoreCalculator,
} from '../../src/services/content/schemas/calculatorSchema';
import { formatRange } from '../../src/services/reference/formatRange';
import { formatSources } from './formatContent';
import { formatCellLines, formatTable, formatTitledList, joinBlocks } from './markdown';

const DIAMETER_UNIT = 'mm';

export function describeCalculators(content: Content): string {
  return joinBlocks(
    '## Calculators',
    'A result is rounded first, and the displayed value is compared with the thresholds.',
    ...content.calculators.map((calculator) => describeCalculator(content, calculator)),
  );
}

function describeCalculator(content: Content, calculator: Calculator): string {
  const tables = listThresholds(calculator, DIAMETER_UNIT).map(({ title, thresholds }) =>
    formatTable(
      [title, 'Shown', 'Band', 'Source'],
      thresholds.map(({ rule, outcome, verdict, sourceIds }) => [
        rule || 'Always',
        formatCellLines(verdict?.detail ? [outcome, verdict.detail] : [outcome]),
        verdict ? `\`${verdict.id}\`` : '',
        formatSources(content, sourceIds),
      ]),
    ),
  );
  return joinBlocks(
    `### ${calculator.name}`,
    `${calculator.summary}. (${formatSources(content, calculator.sourceIds)})`,
    ...tables,
    calculator.kind === 'score' ? describeScore(content, calculator) : describeInputs(calculator),
    formatTitledList('How to measure', calculator.instructions),
    formatTitledList('When it misleads', calculator.pitfalls),
  );
}

function describeInputs({ fields, modeSwitch }: MeasurementCalculator): string {
  return joinBlocks(
    formatTitledList(
      'Accepted inputs',
      fields.map(({ label, min, max, unit }) => `${label}: ${min}–${max} ${unit}`),
    ),
    formatTitledList(
      'Modes',
      modeSwitch?.modes.map(({ label, technique }) => `${label}: ${technique}`) ?? [],
    ),
  );
}

function describeScore(content: Content, calculator: ScoreCalculator): string {
  const { groups, overrideVerdicts, contraindications } = calculator;
  return joinBlocks(
    formatTable(
      ['Group', 'Criterion', 'Qualifier', 'Points'],
      content.tamponadeCriteria.map((criterion) => [
        getById(groups, criterion.group).label,
        criterion.label,
        formatDiameters(criterion.description ?? '', DIAMETER_UNIT),
        formatValue(getPoints(criterion), DIAMETER_UNIT),
      ]),
    ),
    ...overrideVerdicts.map(({ interpretation, overrides }) =>
      formatTitledList(
        `${interpretation}, at any score`,
        overrides.map((override) => override.label),
      ),
    ),
    formatTitledList(contraindications.title, contraindications.items),
    contraindications.note,
  );
}

export function describeNormalValues(content: Content): string {
  return joinBlocks(
    '## Normal values',
    ...content.normalValues.flatMap(({ name, note, values }) => [
      `### ${name}`,
      note,
      formatTable(
        ['Parameter', 'Normal', 'Note', 'Source'],
        values.map((value) => [
          value.parameter,
          formatCellLines(
            value.ranges.map((range) => {
              const text = formatRange(value, range, DIAMETER_UNIT);
              return range.label ? `${range.label}: ${text}` : text;
            }),
          ),
          value.note ?? '',
          formatSources(content, [value.sourceId]),
        ]),
      ),
    ]),
  );
}
