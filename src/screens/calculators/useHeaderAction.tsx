import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { HeaderButton } from '../../../components';

/** Shows a text button at the right of the navigation bar. `onPress` must be a stable function. */
export function useHeaderAction(label: string, onPress: () => void): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <HeaderButton label={label} onPress={onPress} /> });
  }, [navigation, label, onPress]);
}
