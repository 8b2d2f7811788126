import { useLocalSearchParams } from 'expo-router';

import { ListGate } from '@/components/lists/ListGate';
import { MembersScreen } from '@/components/lists/MembersScreen';

export default function MembersRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListGate listId={id} component={MembersScreen} />;
}
