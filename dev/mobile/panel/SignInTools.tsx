import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { usePasswordSignIn } from '@/hooks/auth/useSignIn';
import { showErrorToast } from '@/hooks/showErrorToast';
import { showToast } from '@/stores/toastStore';

import { useDevelopmentApi, type DevelopmentStatus } from './useDevelopmentApi';

export function SignInTools({ onDone }: { onDone: () => void }) {
  const developmentApi = useDevelopmentApi();
  const signIn = usePasswordSignIn();
  // Not a query, because the query cache is written to storage.
  const [status, setStatus] = useState<DevelopmentStatus>();

  useEffect(() => {
    developmentApi.fetchStatus().then(setStatus, showErrorToast);
  }, [developmentApi]);

  async function copyCode(code: string): Promise<void> {
    await setStringAsync(code);
    onDone();
    showToast({ message: `Copied ${code}` });
  }

  if (!status) return <SkeletonRows rowCount={3} />;
  const { lastCode, testLogins } = status;
  return (
    <>
      <SectionHeader title="Last e-mailed code" isSubtle />
      <RowGroup>
        <Row
          icon="mail-outline"
          title={lastCode?.code ?? 'None yet'}
          subtitle={lastCode?.email}
          trailing={lastCode && <Icon name="copy-outline" color="muted" />}
          onPress={lastCode ? () => void copyCode(lastCode.code) : undefined}
        />
      </RowGroup>
      <SectionHeader title="Test logins" isSubtle />
      <RowGroup>
        {testLogins.map(({ email, password, firstName }) => (
          <Row
            key={email}
            icon="person-outline"
            title={`Sign in as ${firstName}`}
            subtitle={`${email} · ${password}`}
            onPress={() => void signIn.mutateAsync({ email, password }).then(onDone, showErrorToast)}
          />
        ))}
      </RowGroup>
    </>
  );
}
