import { useLocalSearchParams } from 'expo-router';

import { JoinScreen } from '@/components/lists/JoinScreen';

export default function JoinRoute() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <JoinScreen linkCode={code} />;
}
