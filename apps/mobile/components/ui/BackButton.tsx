import { useRouter, type Href } from 'expo-router';

import { t } from '@/i18n';

import { IconButton } from './IconButton';

/** Goes back, or to `fallback` when a link opened this screen on a cold start. */
export function BackButton({ fallback }: { fallback: Href }) {
  const router = useRouter();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => (router.canGoBack() ? router.back() : router.replace(fallback))}
    />
  );
}
