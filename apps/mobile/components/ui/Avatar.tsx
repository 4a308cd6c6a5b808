import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadius } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Photo } from './Photo';
import { Surface } from './Surface';

const STACKED_SCALE = 0.66;

interface AvatarProps {
  /** Empty for a deleted owner or a removed photo. */
  url: string;
  diameter?: number;
  placeholderIcon?: IconName;
}

export function Avatar({ url, diameter = 40, placeholderIcon = 'paw' }: AvatarProps): ReactNode {
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };

  if (url) return <Photo url={url} style={circle} />;
  return (
    <Surface color="controlBackground" style={[styles.placeholder, circle]}>
      <Icon name={placeholderIcon} color="textSecondary" size={diameter * 0.45} />
    </Surface>
  );
}

export function AvatarStack({ urls, diameter }: { urls: string[]; diameter: number }): ReactNode {
  const [backUrl = '', frontUrl] = urls;

  if (frontUrl === undefined) return <Avatar url={backUrl} diameter={diameter} />;
  return (
    <View style={{ width: diameter, height: diameter }}>
      <Avatar url={backUrl} diameter={diameter * STACKED_SCALE} />
      <Surface color="cardBackground" style={styles.front}>
        <Avatar url={frontUrl} diameter={diameter * STACKED_SCALE} />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  front: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 2,
    borderRadius: cornerRadius.round,
  },
});
