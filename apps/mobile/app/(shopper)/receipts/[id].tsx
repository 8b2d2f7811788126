import { useLocalSearchParams } from 'expo-router';

import { ReceiptScreen } from '@/components/savings/ReceiptScreen';

export default function ReceiptRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReceiptScreen receiptId={id} />;
}
