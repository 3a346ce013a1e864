import { openSettings } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Sortable from 'react-native-sortables';

import { Button, ErrorNotice, Notice, useAnnouncement } from '@/components';
import type { ProfilePhoto } from '@/store/api/generatedApi';
import { SPACING } from '@/theme';

import { FieldErrorNotice } from './FieldAnchor';
import { FieldGroup } from './FieldGroup';
import { PhotoActionsSheet } from './PhotoActionsSheet';
import { DRAG_DELAY_MS, EmptyTile, PhotoTile, UploadTile } from './PhotoTiles';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import type { PhotoUpload } from '../hooks/usePhotoUploads';
import type { FieldProps } from '../hooks/useProfileForm';
import { PROFILE_LIMITS } from '../profileForm';

const COLUMN_COUNT = 3;
const DENIED_TEXT = 'Ippuku isn’t allowed to open your photos. You can change that in Settings.';

interface Slot {
  id: string;
  photo?: ProfilePhoto;
  upload?: PhotoUpload;
}

/** Six slots: the photos, which can be dragged, then the uploads, then the free ones. */
export function PhotoGrid({ form }: FieldProps): ReactNode {
  const { photos } = form.values;
  const { items: uploads, addUpload, retryUpload, removeUpload } = form.uploads;
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  const usedCount = photos.length + uploads.length;
  const freeCount = PROFILE_LIMITS.photoIds - usedCount;
  const picker = usePhotoPicker(freeCount, addUpload);
  const slots: Slot[] = [
    ...photos.map((photo) => ({ id: photo.id, photo })),
    ...uploads.map((upload) => ({ id: upload.id, upload })),
    ...Array.from({ length: freeCount }, (_, index) => ({ id: `free-${usedCount + index}` })),
  ];

  function movePhoto(fromIndex: number, toIndex: number): void {
    const reordered = [...photos];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    form.setValue('photos', reordered);
    AccessibilityInfo.announceForAccessibility(`Now photo ${toIndex + 1} of ${photos.length}`);
  }

  function removePhoto(removedIndex: number): void {
    form.setValue(
      'photos',
      photos.filter((_, index) => index !== removedIndex),
    );
    AccessibilityInfo.announceForAccessibility('Photo removed');
  }

  function renderTile({ photo, upload }: Slot, index: number): ReactNode {
    if (photo) return <PhotoTile photo={photo} index={index} onPress={() => setOpenIndex(index)} />;
    if (!upload) {
      const isNext = index === usedCount;
      const isBusy = isNext && picker.status === 'picking';
      return (
        <EmptyTile index={index} isNext={isNext} isBusy={isBusy} onPress={picker.openPicker} />
      );
    }
    return (
      <UploadTile
        upload={upload}
        index={index}
        onRetry={() => retryUpload(upload)}
        onRemove={() => removeUpload(upload.id)}
      />
    );
  }

  return (
    <FieldGroup hint={photos.length > 0 ? 'Hold and drag to reorder, or tap to edit.' : undefined}>
      {/* Above the grid, because on a short phone nothing under it is in view. */}
      <FieldErrorNotice form={form} name="photos" />
      {!form.errors.photos && <ErrorNotice text={uploads.find((upload) => upload.error)?.error} />}
      {picker.status === 'failed' && (
        <ErrorNotice text="We couldn’t open that photo. Try another one." />
      )}
      {picker.status === 'denied' && <PermissionNotice />}
      <Sortable.Grid
        data={slots}
        columns={COLUMN_COUNT}
        columnGap={SPACING.sm}
        rowGap={SPACING.sm}
        customHandle
        dragActivationDelay={DRAG_DELAY_MS}
        hapticsEnabled
        itemEntering={null}
        itemExiting={null}
        renderItem={({ item, index }) => (
          <Sortable.Handle mode={item.photo ? 'draggable' : 'fixed-order'}>
            {renderTile(item, index)}
          </Sortable.Handle>
        )}
        onDragEnd={({ fromIndex, toIndex }) => movePhoto(fromIndex, toIndex)}
      />
      <PhotoActionsSheet
        index={openIndex}
        photoCount={photos.length}
        onMove={movePhoto}
        onRemove={removePhoto}
        onClose={() => setOpenIndex(null)}
      />
    </FieldGroup>
  );
}

function PermissionNotice(): ReactNode {
  useAnnouncement(DENIED_TEXT);
  return (
    <>
      <Notice icon="lock-closed" tone="treat" text={DENIED_TEXT} />
      <Button label="Open Settings" variant="secondary" isCompact onPress={openSettings} />
    </>
  );
}
