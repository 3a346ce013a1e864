import type { ReactNode } from 'react';

import { Row } from '@/components';
import { useOpenUrl } from '@/modules/shared/hooks/useOpenUrl';
import { useGetConfigQuery } from '@/store/account/api';

export function SupportRow(): ReactNode {
  const openUrl = useOpenUrl();
  const { data: config } = useGetConfigQuery();
  return (
    <Row
      icon="mail"
      label="Contact support"
      description={config?.supportEmail}
      trailingIcon="open-outline"
      // The home page also shows the address, if it has not loaded here.
      onPress={() => openUrl(config ? `mailto:${config.supportEmail}` : '/')}
    />
  );
}
