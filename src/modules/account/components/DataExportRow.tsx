import { type ReactNode, useState } from 'react';

import { Dialog, Row } from '@/components';
import { getErrorText } from '@/modules/shared/errorText';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { useCreateDataExportLinkMutation } from '@/store/account/api';

export function DataExportRow(): ReactNode {
  const openUrl = useOpenUrl();
  const [isOpen, setIsOpen] = useState(false);
  const [createLink, { error, reset }] = useCreateDataExportLinkMutation();

  async function downloadData(): Promise<void> {
    const { data: link } = await createLink();
    if (!link) return;
    setIsOpen(false);
    openUrl(link.url);
  }

  function closeDialog(): void {
    setIsOpen(false);
    reset();
  }

  return (
    <>
      <Row icon="download" label="Download my data" onPress={() => setIsOpen(true)} />
      <Dialog
        isOpen={isOpen}
        icon="download"
        title="Download my data"
        message="Your browser will save one zip file with your profile, photos, activity and the messages you sent."
        error={error && getErrorText(error)}
        confirmLabel="Download"
        onConfirm={downloadData}
        onCancel={closeDialog}
      />
    </>
  );
}
