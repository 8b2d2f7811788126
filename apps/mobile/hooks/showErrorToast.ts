import { describeError } from '@/services/api/errorMessages';
import { showToast } from '@/stores/toastStore';

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error) });
}
