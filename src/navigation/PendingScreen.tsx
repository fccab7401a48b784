import { useRoute } from '@react-navigation/native';
import { Screen } from '@/components';

export function PendingScreen() {
  return <Screen title={useRoute().name} />;
}
