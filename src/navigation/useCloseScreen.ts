import { StackActions } from '@react-navigation/native';
import { useAppNavigation } from './stack';

/**
 * Returns a function that closes the calling screen, for use after a request. `goBack` closes the
 * top screen, which by then can be an alarm.
 */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.dispatch((state) => ({ ...StackActions.pop(), target: state.key }));
}
