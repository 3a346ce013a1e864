import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';

/** Renders only for a member whose last photo a moderator removed. */
export function MissingPhotoNotice(): ReactNode {
  const navigation = useNavigation();
  if (useMe()?.profile?.photos.length !== 0) return null;
  return (
    <Notice
      icon="image"
      tone="treat"
      text="You’re hidden from the deck until you add a photo."
      action={
        <Button
          label="Add one"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    />
  );
}
