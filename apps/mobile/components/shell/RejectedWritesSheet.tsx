import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { t } from '@/i18n';
import { describeErrorCode } from '@/services/api/errorMessages';
import { useWriteQueueStore, type RejectedWrite, type Write } from '@/stores/writeQueueStore';

function getSubject(write: Write): string {
  if (write.kind === 'putItem') return write.edit.text;
  if (write.kind === 'updateProfile') return t('errors.rejected.profile');
  if (write.kind === 'markNotificationRead') return t('errors.rejected.notification');
  return 'title' in write ? write.title : write.name;
}

function describeRejection({ write, errorCode }: RejectedWrite): string {
  const isListUnavailable = errorCode === 'not_found' && 'listId' in write;
  return isListUnavailable ? t('errors.rejected.listUnavailable') : describeErrorCode(errorCode);
}

/** Names each queued change that the server refused, and why. */
export function RejectedWritesSheet() {
  const { writeQueue } = useServices();
  const rejectedWrites = useWriteQueueStore((state) => state.rejectedWrites);

  return (
    <Sheet
      isOpen={rejectedWrites.length > 0}
      title={t('errors.rejected.title', { count: rejectedWrites.length })}
      onClose={writeQueue.dismissRejectedWrites}
      footer={<Button label={t('errors.rejected.acknowledge')} onPress={writeQueue.dismissRejectedWrites} />}
    >
      <RowGroup>
        {rejectedWrites.map((rejection, index) => (
          <Row key={index} title={getSubject(rejection.write)} subtitle={describeRejection(rejection)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
