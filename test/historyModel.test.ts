import fc from 'fast-check';
import { createHistoryStore } from '../src/hooks/historyStore';
import { createRunStore } from '../src/hooks/runStore';
import { evaluateRun } from '../src/services/algorithm/evaluateRun';
import { listSteps } from '../src/services/algorithm/listSteps';
import type { Run } from '../src/services/algorithm/run';
import { getById } from '../src/services/content/getById';
import type { Annotation } from '../src/services/history/annotation';
import { createPredecessor } from '../src/services/history/createRecord';
import { getCalculationKey, getRunKey } from '../src/services/history/recordKeys';
import { buildCalculation } from './support/recordBuilders';
import { content } from './support/shippedContent';
import { createFreshServices } from './support/testServices';

interface Step {
  /** Selects the option, algorithm or record that the command applies to. */
  index: number;
  annotation: Annotation;
  isWriteFailing: boolean;
}

function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function selectItem<Item>(items: readonly Item[], index: number) {
  return items[index % items.length];
}

/** The real stores on one storage, beside a model of what the user has been told is stored. */
class Simulation {
  createdIds: string[] = [];
  services = createFreshServices();
  runStore = this.createRunStore();
  historyStore = this.createHistoryStore();

  expectedRecords = new Map<string, object>();
  /** The run that a restart must offer to resume. */
  expectedDraft: Run | undefined;

  createRunStore() {
    return createRunStore(this.services, content, () => {});
  }

  createHistoryStore() {
    const createId = () => {
      const id = this.services.createId();
      this.createdIds.push(id);
      return id;
    };
    return createHistoryStore({ ...this.services, createId }, content);
  }

  updateExpectedDraft({ isWriteFailing }: Step) {
    const run = this.runStore.run$.peek();
    if (isWriteFailing) return;
    this.expectedDraft = run?.status === 'inProgress' ? copyAsJson(run) : undefined;
  }

  selectKey({ index }: Step) {
    return selectItem([...this.expectedRecords.keys()], index);
  }

  startRun(step: Step) {
    const key = this.selectKey(step);
    const entry = key === undefined ? undefined : this.historyStore.getEntry(key);
    const predecessor = entry?.status === 'readable' ? createPredecessor(entry.record) : undefined;
    this.runStore.startRun(step.index % 2 === 0 ? 'shock' : 'dyspnea', predecessor);
    this.updateExpectedDraft(step);
  }

  /** Answers up to 7 steps, so that some runs complete. */
  answerSteps(step: Step) {
    if (!this.runStore.run$.peek()) this.startRun(step);
    for (let answerIndex = 0; answerIndex <= step.index % 7; answerIndex++) {
      const run = this.runStore.run$.peek();
      if (run?.status !== 'inProgress') return;
      const steps = listSteps(getById(content.algorithms, run.algorithmId), run.path);
      const { options } = getById(
        steps.map(({ node }) => node),
        run.currentNodeId,
      );
      this.runStore.answerAndAdvance(selectItem(options, step.index + answerIndex)?.id ?? '');
      this.updateExpectedDraft(step);
    }
  }

  writeRunRecord({ annotation, isWriteFailing }: Step) {
    const run = this.runStore.run$.peek();
    if (!run) return false;
    const result = evaluateRun(content, getById(content.algorithms, run.algorithmId), run.path);
    expect(this.historyStore.saveRun(run, result, annotation)).toBe(!isWriteFailing);
    if (isWriteFailing) return false;
    const expectedRecord = copyAsJson({ result, predecessor: run.predecessor, ...annotation });
    this.expectedRecords.set(getRunKey(run.algorithmId, run.id), expectedRecord);
    if (this.expectedDraft?.id === run.id) this.expectedDraft = undefined;
    return true;
  }

  saveRun(step: Step) {
    if (!this.writeRunRecord(step)) return;
    this.runStore.discardRun();
    this.updateExpectedDraft(step);
  }

  /** The app stops after the record is written and before the draft is deleted. */
  saveRunAndCrash(step: Step) {
    this.writeRunRecord(step);
    this.restartApp();
  }

  saveCalculation({ index, annotation, isWriteFailing }: Step) {
    const calculation = buildCalculation({ result: { value: index, unit: '%' } });
    expect(this.historyStore.saveCalculation(calculation, annotation)).toBe(!isWriteFailing);
    if (isWriteFailing) return;
    const key = getCalculationKey(calculation.calculatorId, this.createdIds.at(-1) ?? '');
    this.expectedRecords.set(key, { calculation, ...annotation });
  }

  editRecord(step: Step) {
    const key = this.selectKey(step);
    if (key === undefined) return;
    expect(this.historyStore.editRecord(key, step.annotation)).toBe(!step.isWriteFailing);
    if (step.isWriteFailing) return;
    this.expectedRecords.set(key, { ...this.expectedRecords.get(key), ...step.annotation });
  }

  deleteRecord(step: Step) {
    const key = this.selectKey(step);
    if (key === undefined) return;
    expect(this.historyStore.deleteRecord(key)).toBe(!step.isWriteFailing);
    if (!step.isWriteFailing) this.expectedRecords.delete(key);
  }

  deleteAllRecords({ isWriteFailing }: Step) {
    expect(this.historyStore.deleteAllRecords()).toBe(!isWriteFailing);
    if (isWriteFailing) return;
    this.runStore.discardRun();
    this.expectedRecords.clear();
    this.expectedDraft = undefined;
  }

  restartApp() {
    this.runStore = this.createRunStore();
    this.historyStore = this.createHistoryStore();
    expect(this.runStore.run$.peek()).toEqual(this.expectedDraft);
  }

  assertRecordsMatchModel() {
    const keys = this.historyStore.listKeys();
    expect([...keys].sort()).toEqual([...this.expectedRecords.keys()].sort());
    for (const [key, record] of this.expectedRecords) {
      expect(this.historyStore.getEntry(key)).toMatchObject({ status: 'readable', record });
    }
  }
}

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 12 });

const stepArbitrary = fc.record({
  command: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom('answerSteps', 'saveRun', 'saveCalculation') },
    { weight: 3, arbitrary: fc.constantFrom('editRecord', 'deleteRecord', 'restartApp') },
    { weight: 1, arbitrary: fc.constantFrom('startRun', 'saveRunAndCrash', 'deleteAllRecords') },
  ),
  index: fc.nat(100),
  annotation: fc.record({ label: textArbitrary, note: textArbitrary }),
  isWriteFailing: fc.constantFrom(false, false, true),
});

test('no sequence of answers, saves, edits, deletions, restarts and failed writes loses or changes a confirmed record', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }), (steps) => {
      const simulation = new Simulation();
      for (const step of steps) {
        simulation.services.historyStorage.isWriteFailing = step.isWriteFailing;
        simulation[step.command](step);
        simulation.assertRecordsMatchModel();
      }
      simulation.restartApp();
      simulation.assertRecordsMatchModel();
    }),
    { seed: 4, numRuns: 100 },
  );
});
