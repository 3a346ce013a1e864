import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type IconName, Row, Sheet } from '@/components';
import type { Tone } from '@/theme';

interface PhotoActionsSheetProps {
  /** Null while the sheet is closed. */
  index: number | null;
  photoCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
  onClose: () => void;
}

/** Removes a photo, and reorders it for those who cannot drag. */
export function PhotoActionsSheet({
  index: openIndex,
  photoCount,
  onMove,
  onRemove,
  onClose,
}: PhotoActionsSheetProps): ReactNode {
  // The content must not change while the sheet slides away.
  const [index, setIndex] = useState(0);
  if (openIndex !== null && openIndex !== index) setIndex(openIndex);

  function renderAction(icon: IconName, label: string, action: () => void, tone?: Tone): ReactNode {
    function runAction(): void {
      if (openIndex === null) return;
      action();
      onClose();
    }
    return <Row icon={icon} label={label} tone={tone} trailingIcon={null} onPress={runAction} />;
  }

  return (
    <Sheet isOpen={openIndex !== null} title={`Photo ${index + 1}`} onClose={onClose}>
      <View>
        {index > 0 && renderAction('star', 'Make it my main photo', () => onMove(index, 0))}
        {index > 1 && renderAction('arrow-back', 'Move earlier', () => onMove(index, index - 1))}
        {index < photoCount - 1 &&
          renderAction('arrow-forward', 'Move later', () => onMove(index, index + 1))}
        {renderAction('trash', 'Remove photo', () => onRemove(index), 'danger')}
      </View>
    </Sheet>
  );
}
