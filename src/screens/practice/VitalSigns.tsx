import type { ReactElement } from 'react';
import { Card, ScanTheme, Text, useLayoutScale, XStack, YStack } from '../../../components';
import type { PracticeCase } from '../../services/content/schemas/practiceCaseSchema';

export function VitalSigns({ vitals }: Pick<PracticeCase, 'vitals'>): ReactElement {
  const { isStacked } = useLayoutScale();
  const pressure = `${vitals.systolicPressure}/${vitals.diastolicPressure}`;
  const readings = [
    { label: 'Heart rate', value: String(vitals.heartRate), unit: '/min' },
    { label: 'Blood pressure', value: pressure, unit: 'mmHg' },
    { label: 'Respiratory rate', value: String(vitals.respiratoryRate), unit: '/min' },
    { label: 'Temperature', value: vitals.temperature.toFixed(1), unit: '°C' },
    { label: 'SpO₂', value: `${vitals.oxygenSaturation}%`, unit: vitals.support },
  ];
  return (
    <ScanTheme>
      <Card backgroundColor="$scanBackground" padding={16}>
        <XStack flexWrap="wrap" rowGap={14}>
          {readings.map(({ label, value, unit }) => (
            <YStack key={label} accessible flexGrow={1} flexBasis={isStacked ? '100%' : '50%'}>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="title" color="scanLabel" isTabular>
                {value}
                <Text variant="secondary" color="textMuted">{` ${unit}`}</Text>
              </Text>
            </YStack>
          ))}
        </XStack>
      </Card>
    </ScanTheme>
  );
}
