import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/contexts/ServicesContext';
import { showErrorToast } from '@/hooks/showErrorToast';
import { createId } from '@/services/createId';
import { showToast } from '@/stores/toastStore';

import { useDevelopmentApi } from './useDevelopmentApi';

export function ShopperTools({ onDone }: { onDone: () => void }) {
  const { adapters, api } = useServices();
  const developmentApi = useDevelopmentApi();

  async function runCheckout(): Promise<void> {
    const { qrPayload } = await api.fetchCard();
    await developmentApi.reportBasket(qrPayload);
  }

  async function showTestNotification(): Promise<void> {
    const { notifications } = adapters;
    if ((await notifications.getPermission()) !== 'granted') {
      return showToast({ message: 'Turn on Reminders in Settings first' });
    }
    await notifications.show({
      id: createId(),
      title: 'Test notification',
      body: 'Opens Loyalty',
      path: '/loyalty',
    });
  }

  function runTool(tool: () => Promise<void>): void {
    onDone();
    tool().catch(showErrorToast);
  }

  return (
    <RowGroup>
      <Row
        icon="cart-outline"
        title="Check out at the stub till"
        subtitle="Reports a basket for this card. The Card tab shows the scan result."
        onPress={() => runTool(runCheckout)}
      />
      <Row
        icon="notifications-outline"
        title="Show a test notification"
        onPress={() => runTool(showTestNotification)}
      />
    </RowGroup>
  );
}
