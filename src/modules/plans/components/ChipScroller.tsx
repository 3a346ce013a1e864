import { type ReactNode, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
// React Native's own ScrollView would lose its drags to the sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { ChoiceChips, type ChoiceGroupProps } from '@/components';
import { SPACING } from '@/theme';

/** One line of chips, which scrolls to the selected one whenever the choices change. */
export function ChipScroller(props: ChoiceGroupProps<string>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();

  function centerSelection(contentWidth: number): void {
    const index = props.choices.findIndex(({ value }) => value === props.value);
    // The chips are nearly equal in width, so the index locates one well enough.
    const chipCenter = (contentWidth * (index + 0.5)) / Math.max(1, props.choices.length);
    scrollRef.current?.scrollTo({ x: Math.max(0, chipCenter - width / 2), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
      onContentSizeChange={centerSelection}
    >
      <ChoiceChips {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
});
