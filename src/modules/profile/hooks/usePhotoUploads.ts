import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';

import { getErrorText } from '@/modules/shared/errorText';
import { useAdapters } from '@/modules/shared/hooks/useAdapters';
import { isApiError } from '@/store/api/errors';
import type { ProfilePhoto } from '@/store/api/generatedApi';
import { useUploadJpegMutation } from '@/store/profile/api';

const UNREADABLE_TEXT = 'We couldn’t read that photo. Try another one.';

export interface PhotoUpload {
  id: string;
  /** The picked file on the phone. */
  uri: string;
  /** From 0 to 1. */
  progress: number;
  error: string | null;
}

export interface PhotoUploads {
  /** The photos that are waiting, uploading or have failed. */
  items: PhotoUpload[];
  addUpload: (uri: string) => void;
  retryUpload: (upload: PhotoUpload) => void;
  removeUpload: (id: string) => void;
}

/** Uploads one photo at a time, which keeps the picked order and suits a slow connection. */
export function usePhotoUploads(onUploaded: (photo: ProfilePhoto) => void): PhotoUploads {
  const { photoLibrary } = useAdapters();
  const [uploadJpeg] = useUploadJpegMutation();
  const [items, setItems] = useState<PhotoUpload[]>([]);
  const queueRef = useRef(Promise.resolve());
  const [controllersById] = useState(() => new Map<string, AbortController>());

  // After a discarded edit or a sign-out, nothing more may be sent.
  useEffect(
    () => () => controllersById.forEach((controller) => controller.abort()),
    [controllersById],
  );

  function updateUpload(id: string, changes: Partial<PhotoUpload>): void {
    setItems((current) => current.map((item) => (item.id === id ? { ...item, ...changes } : item)));
  }

  function removeUpload(id: string): void {
    controllersById.get(id)?.abort();
    controllersById.delete(id);
    setItems((current) => current.filter((item) => item.id !== id));
  }

  async function sendUpload({ id, uri }: PhotoUpload, signal: AbortSignal): Promise<void> {
    try {
      const content = await photoLibrary.convertToJpeg(uri);
      if (signal.aborted) return;
      const request = uploadJpeg({
        content,
        onProgress: (progress) => updateUpload(id, { progress }),
      });
      signal.addEventListener('abort', () => request.abort());
      onUploaded(await request.unwrap());
      removeUpload(id);
    } catch (error) {
      const text = isApiError(error)
        ? getErrorText(error, { invalid_photo: UNREADABLE_TEXT })
        : UNREADABLE_TEXT;
      updateUpload(id, { error: text });
    }
  }

  function enqueueUpload(upload: PhotoUpload): void {
    const controller = new AbortController();
    controllersById.set(upload.id, controller);
    queueRef.current = queueRef.current.then(() => sendUpload(upload, controller.signal));
  }

  return {
    items,
    removeUpload,
    addUpload(uri) {
      const upload = { id: nanoid(), uri, progress: 0, error: null };
      setItems((current) => [...current, upload]);
      enqueueUpload(upload);
    },
    retryUpload(upload) {
      updateUpload(upload.id, { progress: 0, error: null });
      enqueueUpload(upload);
    },
  };
}
