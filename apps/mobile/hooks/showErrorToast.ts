import { describeError } from '@/services/api/errorMessages';
import { hasErrorCode } from '@/services/api/errors';
import { showToast } from '@/stores/toastStore';

export function showErrorToast(error: unknown): void {
  // The session has expired, and Welcome already says so.
  if (hasErrorCode(error, 'unauthorized')) return;
  showToast({ message: describeError(error) });
}
