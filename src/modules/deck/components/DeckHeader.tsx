import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, MaxFontScaleContext, Notice, TabHeader } from '@/components';
import { SPACING } from '@/theme';

import { MAX_CARD_FONT_SCALE } from '../cardText';
import { NoticeButton } from './NoticeButton';
import { useDeckNotice } from '../hooks/useDeckNotice';

/** In units of the card's text size. In a shorter window, a notice would crop the card's photo. */
const MIN_HEIGHT_FOR_NOTICE = 600;

interface DeckHeaderProps {
  title: string | undefined;
  children: ReactNode;
}

/** The tab's header and its notice, which replaces the title in a compact window. */
export function DeckHeader({ title, children }: DeckHeaderProps): ReactNode {
  const notice = useDeckNotice();
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / Math.min(fontScale, MAX_CARD_FONT_SCALE) < MIN_HEIGHT_FOR_NOTICE;

  if (notice && isCompact) {
    return (
      <View style={[styles.row, { paddingTop: top + SPACING.sm }]}>
        <NoticeButton {...notice} />
        {children}
      </View>
    );
  }
  return (
    <>
      <TabHeader title={title}>{children}</TabHeader>
      {notice && (
        <MaxFontScaleContext value={MAX_CARD_FONT_SCALE}>
          <View style={styles.notice}>
            <Notice
              tone="treat"
              icon={notice.icon}
              text={notice.text}
              action={<Button variant="plain" isCompact {...notice.action} />}
            />
          </View>
        </MaxFontScaleContext>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
