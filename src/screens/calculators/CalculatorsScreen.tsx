import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconTile, ListRow, RowGroup, Section } from '../../../components';
import { getCalculatorIcon } from '../../components/calculation/calculatorIcons';
import { TabScreen } from '../../components/TabScreen';
import { useContent } from '../../hooks/appState';

export function CalculatorsScreen(): ReactElement {
  const navigation = useNavigation();
  const { calculators } = useContent();
  const sectionTitles = [...new Set(calculators.map(({ section }) => section))];
  return (
    <TabScreen title="Calculators">
      {sectionTitles.map((title) => (
        <Section key={title} title={title}>
          <RowGroup>
            {calculators
              .filter(({ section }) => section === title)
              .map(({ id, name, summary }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={summary}
                  leading={<IconTile icon={getCalculatorIcon(id)} />}
                  onPress={() => navigation.navigate('Calculator', { calculatorId: id })}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
    </TabScreen>
  );
}
