import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSecondsUntil } from '@/hooks/auth/useSecondsUntil';
import { t } from '@/i18n';

interface ResendCodeProps {
  resendAt: number;
  isPending: boolean;
  onResend: () => void;
}

export function ResendCode({ resendAt, isPending, onResend }: ResendCodeProps) {
  const remainingSeconds = useSecondsUntil(resendAt);
  return remainingSeconds > 0 ? (
    <Text variant="footnote" color="muted">
      {t('auth.code.resendCountdown', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
    </Text>
  ) : (
    <Button
      label={t('auth.code.resend')}
      variant="plain"
      isCompact
      isPending={isPending}
      onPress={onResend}
    />
  );
}
