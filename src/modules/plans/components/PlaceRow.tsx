import type { ComponentProps, ReactNode } from 'react';

import { OptionRow } from '@/components';
import { useScaledWindow } from '@/modules/shared/hooks/useScaledWindow';

const MIN_WIDTH_FOR_ICON = 360;

/** An option whose text has priority over its icon, because each also has an accessory. */
export function PlaceRow({ icon, ...props }: ComponentProps<typeof OptionRow>): ReactNode {
  const hasIcon = useScaledWindow().width >= MIN_WIDTH_FOR_ICON;
  return <OptionRow icon={hasIcon ? icon : undefined} {...props} />;
}
