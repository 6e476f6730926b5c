import { formatValue, type DiameterUnit } from '../calculators/quantity';
import type { HistoryRecord } from './historyRecord';

interface RecordSummary {
  title: string;
  subtitle: string;
}

/** Joins the parts that are not blank. */
export function joinParts(parts: string[]): string {
  return parts.filter((part) => part.trim() !== '').join(' · ');
}

/** Returns the two lines of a History row, from the record's snapshot alone. */
export function summarizeRecord(record: HistoryRecord, diameterUnit: DiameterUnit): RecordSummary {
  if (record.kind === 'calculation') {
    const { calculatorShortName, result, interpretation } = record.calculation;
    return {
      title: `${calculatorShortName} ${formatValue(result, diameterUnit)}`,
      subtitle: joinParts([record.label, interpretation]),
    };
  }
  const likelyNames = record.result.likely.map(({ name }) => name).join(', ');
  return {
    title: likelyNames || (record.result.summary?.title ?? record.algorithmName),
    subtitle: joinParts([record.algorithmName, record.label]),
  };
}
