import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState, Screen, SpilledTeaIllustration } from '@/components';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        illustration={<SpilledTeaIllustration />}
        title="We spilled something"
        message="Sorry about that. Your chats and plans are safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
