import { useNavigation } from '@react-navigation/native';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { IconButton, Screen, Text, XStack } from '../../components';

interface TabScreenProps {
  title: string;
  layout?: 'scroll' | 'list';
  /** Pinned under the title, such as a search field or filters. */
  header?: ReactNode;
  children: ReactNode;
}

/** The root screen of a tab: a large title and the Settings button. */
export function TabScreen({ title, layout, header, children }: TabScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      layout={layout}
      safeEdges={['top']}
      header={
        <>
          <XStack
            alignItems="center"
            paddingTop={8}
            paddingBottom={4}
            paddingLeft={4}
            marginRight={-8}
          >
            <Text role="heading" variant="largeTitle" flex={1}>
              {title}
            </Text>
            <IconButton
              icon={SettingsIcon}
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          </XStack>
          {header}
        </>
      }
    >
      {children}
    </Screen>
  );
}
