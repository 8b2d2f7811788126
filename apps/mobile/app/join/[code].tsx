import { useLocalSearchParams } from 'expo-router';

import { useInviteLink } from '@/hooks/lists/useInviteLink';

export default function InviteLinkRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  useInviteLink(code);
  return null;
}
