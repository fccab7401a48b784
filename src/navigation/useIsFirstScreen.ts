import { useNavigationState, useRoute } from '@react-navigation/native';

/** Whether the screen is at the bottom of its stack. Unlike `canGoBack`, it is safe during render. */
export function useIsFirstScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => routes[0]?.key === key);
}
