import { Image, type ImageStyle } from 'expo-image';
import { createContext, type ReactNode, use } from 'react';
import type { StyleProp } from 'react-native';

import { DURATION_MS, RADIUS, useColors } from '@/theme';

import { IconTile } from './Icon';

/** The origin that relative photo URLs resolve against. */
export const PhotoOriginContext = createContext('');

export interface PhotoSource {
  cardUrl: string;
  thumbnailUrl: string;
  blurhash: string;
}

interface PhotoProps {
  photo: PhotoSource;
  size: 'card' | 'thumbnail';
  /** Without it, screen readers skip the photo. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

export function Photo({ photo, size, label = '', style }: PhotoProps): ReactNode {
  const colors = useColors();
  const uri = use(PhotoOriginContext) + (size === 'card' ? photo.cardUrl : photo.thumbnailUrl);
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      placeholder={{ blurhash: photo.blurhash }}
      placeholderContentFit="cover"
      cachePolicy="memory-disk"
      transition={DURATION_MS.fast}
      accessible={label !== ''}
      accessibilityLabel={label}
      draggable={false}
      style={[{ backgroundColor: colors.highlight }, style]}
    />
  );
}

interface AvatarProps {
  /** Missing for a deleted member, or one whose photos a moderator removed. */
  photo: PhotoSource | null | undefined;
  size: number;
}

export function Avatar({ photo, size }: AvatarProps): ReactNode {
  if (!photo) return <IconTile name="person" size={size} isRound />;
  return (
    <Photo
      photo={photo}
      size="thumbnail"
      style={{ width: size, height: size, borderRadius: RADIUS.full }}
    />
  );
}
