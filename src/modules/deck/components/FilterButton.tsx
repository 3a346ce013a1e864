import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components';
import { useMe } from '@/modules/shared/hooks/useMe';
import { createThemedStyles, RADIUS } from '@/theme';

/** Has a dot while the gender filter is on. */
export function FilterButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const isFiltered = useMe()?.genderFilter === 'same';
  return (
    <View>
      <IconButton
        icon="options-outline"
        label={isFiltered ? 'Filters: same gender' : 'Filters'}
        variant="raised"
        onPress={onPress}
      />
      {isFiltered && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 15,
    height: 15,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.matcha,
    pointerEvents: 'none',
  },
}));
