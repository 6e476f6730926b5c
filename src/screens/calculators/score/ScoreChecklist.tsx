import { useSelector } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { CheckboxRow, RowGroup, Section, Text, useLayoutScale } from '../../../../components';
import { useContent, useSettings } from '../../../hooks/appState';
import type { ScoreStore } from '../../../hooks/useScoreStore';
import { getPoints, sumPoints } from '../../../services/calculators/evaluateScore';
import { formatDiameters } from '../../../services/calculators/fieldUnits';
import { formatValue } from '../../../services/calculators/quantity';
import type { ScoreCalculator } from '../../../services/content/schemas/calculatorSchema';

interface ScoreRowProps {
  store: ScoreStore;
  itemId: string;
  label: string;
  description?: string;
  pointsText?: string;
}

function ScoreRow({ store, itemId, label, description, pointsText }: ScoreRowProps): ReactElement {
  const isChecked = useSelector(() => store.checkedIds$.get().includes(itemId));
  // With large text, the label needs the width of the points.
  const { isStacked } = useLayoutScale();
  const stackedDescription = [pointsText, description].filter(Boolean).join(' · ');
  return (
    <CheckboxRow
      label={label}
      description={isStacked ? stackedDescription : description}
      isChecked={isChecked}
      onChange={() => store.toggleItem(itemId)}
      trailing={
        !isStacked &&
        pointsText && (
          <Text
            weight="semibold"
            color={isChecked ? 'accent' : 'textMuted'}
            isTabular
            maxScale={1.3}
          >
            {pointsText}
          </Text>
        )
      }
    />
  );
}

function Subtotal({ store, groupId }: { store: ScoreStore; groupId: string }): ReactElement {
  const { tamponadeCriteria } = useContent();
  const { diameterUnit } = useSettings();
  const text = useSelector(() =>
    formatValue(sumPoints(tamponadeCriteria, store.checkedIds$.get(), groupId), diameterUnit),
  );
  return (
    <Text variant="secondary" weight="semibold" color="textMuted" isTabular>
      {`Subtotal ${text}`}
    </Text>
  );
}

interface ScoreChecklistProps {
  calculator: ScoreCalculator;
  store: ScoreStore;
}

export function ScoreChecklist({ calculator, store }: ScoreChecklistProps): ReactElement {
  const { tamponadeCriteria } = useContent();
  const { diameterUnit } = useSettings();
  // The lowest priority, shock, is the most common and is listed first.
  const overrides = [...calculator.overrideVerdicts]
    .reverse()
    .flatMap((verdict) => verdict.overrides);
  return (
    <>
      <Section title="Check first: these override the score">
        <RowGroup>
          {overrides.map(({ id, label }) => (
            <ScoreRow key={id} store={store} itemId={id} label={label} />
          ))}
        </RowGroup>
      </Section>
      {calculator.groups.map((group) => (
        <Section
          key={group.id}
          title={group.label}
          trailing={<Subtotal store={store} groupId={group.id} />}
        >
          <RowGroup>
            {tamponadeCriteria
              .filter((criterion) => criterion.group === group.id)
              .map((criterion) => (
                <ScoreRow
                  key={criterion.id}
                  store={store}
                  itemId={criterion.id}
                  label={criterion.label}
                  description={formatDiameters(criterion.description ?? '', diameterUnit)}
                  pointsText={formatValue(getPoints(criterion), diameterUnit)}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
