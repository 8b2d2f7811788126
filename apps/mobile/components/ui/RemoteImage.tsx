import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { durations } from '@/theme/layout';
import { resolveUrl } from '@/utils/urls';

import { Icon, type IconName } from './Icon';

interface RemoteImageProps {
  /** Absolute, or relative to the API's origin. */
  url: string | null;
  /** `contain` shows a whole product, cut out or photographed; `cover` fills the frame with a scene. */
  fit?: 'contain' | 'cover';
  placeholderIcon?: IconName;
  /** Sets the frame's size, which the image and its placeholder share. */
  style: StyleProp<ViewStyle>;
}

/** A decorative image; the text beside it names the subject. */
export function RemoteImage({
  url,
  fit = 'contain',
  placeholderIcon = 'image-outline',
  style,
}: RemoteImageProps) {
  const { apiUrl } = useServices();
  // Holds the URL, not a flag, because a recycled list cell receives another one.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url === null || url === failedUrl ? (
        <Icon name={placeholderIcon} size={28} color="outline" />
      ) : (
        <Image
          source={{ uri: resolveUrl(url, apiUrl) }}
          recyclingKey={url}
          contentFit={fit}
          transition={durations.short}
          accessibilityLabel=""
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
