import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { Chip } from '../../../components';
import { Stack } from '../navigation/rootStack';
import { PracticeCaseScreen } from './PracticeCaseScreen';
import { PracticeCasesScreen } from './PracticeCasesScreen';

export type PracticeParamList = { PracticeCases: undefined; PracticeCase: { caseId: string } };

/** Stays in the navigation bar, so that no part of a case can be taken for a bedside run. */
function PracticeBadge(): ReactElement {
  return <Chip label="Practice case" tone="accent" icon={GraduationCap} maxScale={1.1} />;
}

export function renderPracticeRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen
        name="PracticeCases"
        component={PracticeCasesScreen}
        options={{ title: 'Practice cases' }}
      />
      <Stack.Screen
        name="PracticeCase"
        component={PracticeCaseScreen}
        options={{
          title: 'Practice case',
          headerTitle: () => <PracticeBadge />,
          headerBackVisible: false,
        }}
      />
    </>
  );
}
