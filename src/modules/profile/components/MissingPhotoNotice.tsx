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
      text="Your profile has no photo, so people can’t spot you."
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
