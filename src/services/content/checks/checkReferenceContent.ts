import type { Content } from '../contentSchema';
import type { NormalRange, ProfileComparison } from '../schemas/referenceSchemas';
import { checkReferences, checkUniqueIds } from './checkIds';

function checkGlossary(content: Content): string[] {
  const normalValues = content.normalValues.flatMap((table) => table.values);
  return [
    ...checkUniqueIds(content.glossary, 'glossary'),
    ...content.glossary.flatMap((term) => {
      const location = `term "${term.id}"`;
      return [
        ...checkReferences(
          [term.illustrationId],
          content.illustrations,
          'illustrationId',
          location,
        ),
        ...checkReferences([term.calculatorId], content.calculators, 'calculatorId', location),
        ...checkReferences(term.normalValueIds ?? [], normalValues, 'normalValueId', location),
        ...checkReferences(term.sourceIds ?? [], content.sources, 'sourceId', location),
      ];
    }),
  ];
}

function isValidRange({ low, high, isExclusive }: NormalRange): boolean {
  if (low !== undefined && high !== undefined) return low < high && !isExclusive;
  return low !== undefined || high !== undefined;
}

function checkNormalValues(content: Content): string[] {
  const normalValues = content.normalValues.flatMap((table) => table.values);
  const sourceIds = normalValues.map((value) => value.sourceId);
  return [
    ...checkUniqueIds([...content.normalValues, ...normalValues], 'normalValues'),
    ...checkReferences(sourceIds, content.sources, 'sourceId', 'normalValues'),
    ...normalValues
      .filter((value) => !value.ranges.every(isValidRange))
      .map((value) => `Invalid low, high or isExclusive in normal value "${value.id}"`),
    ...normalValues
      .filter((value) => value.isDiameter && value.unit !== 'mm')
      .map((value) => `Expected unit "mm" with isDiameter in normal value "${value.id}"`),
  ];
}

function checkComparedProfiles({ profiles, profileComparisons }: Content): string[] {
  const rows = profileComparisons.flatMap(({ id, rows }) =>
    rows.map(({ profileId }) => ({ id: profileId, group: id })),
  );
  const profileIds = rows.map((row) => row.id);
  return [
    ...checkUniqueIds(rows, 'profileComparisons'),
    ...checkReferences(profileIds, profiles, 'profileId', 'profileComparisons'),
    ...profiles
      .filter(({ id, group }) => !rows.some((row) => row.id === id && row.group === group))
      .map(({ id, group }) => `No row for profile "${id}" in comparison "${group}"`),
  ];
}

function checkComparisonCells({ id, columns, rows }: ProfileComparison): string[] {
  return rows
    .filter(
      ({ cells, keyColumns }) =>
        cells.length !== columns.length || keyColumns.some((column) => !columns.includes(column)),
    )
    .map(
      (row) =>
        `cells or keyColumns of "${row.profileId}" do not match columns in comparison "${id}"`,
    );
}

export function checkReferenceContent(content: Content): string[] {
  return [
    ...checkGlossary(content),
    ...checkNormalValues(content),
    ...checkUniqueIds(content.profileComparisons, 'profileComparisons'),
    ...checkComparedProfiles(content),
    ...content.profileComparisons.flatMap(checkComparisonCells),
  ];
}
