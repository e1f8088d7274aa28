import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back to the Tasks tab. Without `pop`, a second Home would open on top of the first. */
export function useShowTasks(): () => void {
  const navigation = useNavigation();
  return useCallback(() => navigation.navigate('Home', { screen: 'Tasks' }, { pop: true }), [navigation]);
}
