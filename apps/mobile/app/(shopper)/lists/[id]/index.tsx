import { useLocalSearchParams } from 'expo-router';

import { ListGate } from '@/components/lists/ListGate';
import { ListScreen } from '@/components/lists/ListScreen';

export default function ListRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListGate listId={id} component={ListScreen} />;
}
