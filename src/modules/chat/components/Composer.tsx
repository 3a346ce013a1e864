import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { Icon, Text, Touchable, useAnnouncement } from '@/components';
import { useScaledWindow } from '@/modules/shared/hooks/useScaledWindow';
import { countCodePoints, normalizeText } from '@/services/text';
import { MAX_LENGTHS } from '@/store/api/generatedLimits';
import { selectDraft, setDraft } from '@/store/chat/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { enqueueMessage } from '@/store/outbox/slice';
import { createThemedStyles, RADIUS, SIZE, SPACING, TEXT_STYLES, useColors } from '@/theme';

const MAX_LENGTH = MAX_LENGTHS.MessageSendRequest.body;
const COUNTER_THRESHOLD = 0.8;
const MIN_WIDTH_FOR_PLAN_LABEL = 260;
const TOO_LONG_TEXT = 'Too long to send. Try two messages.';

interface ComposerProps {
  matchId: string;
  recipientName: string;
  inputRef: Ref<TextInput>;
  onMakePlan: () => void;
}

/** The only reader of the draft, so that typing renders nothing else. */
export function Composer({
  matchId,
  recipientName,
  inputRef,
  onMakePlan,
}: ComposerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, matchId));
  const hasPlanLabel = useScaledWindow().width >= MIN_WIDTH_FOR_PLAN_LABEL && draft === '';
  const length = countCodePoints(draft);
  const isTooLong = length > MAX_LENGTH;
  useAnnouncement(isTooLong ? TOO_LONG_TEXT : null);

  function sendDraft(): void {
    dispatch(enqueueMessage({ matchId, recipientName, body: normalizeText(draft) }));
    dispatch(setDraft({ matchId, text: '' }));
  }

  return (
    <View style={styles.composer}>
      {length >= MAX_LENGTH * COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={isTooLong ? 'danger' : 'textSecondary'}
          align="right"
          maxFontSizeMultiplier={1.3}
        >
          {`${isTooLong ? `${TOO_LONG_TEXT} ` : ''}${length} / ${MAX_LENGTH}`}
        </Text>
      )}
      <View style={styles.row}>
        <Touchable
          aria-label="Make plan"
          onPress={onMakePlan}
          style={[styles.button, styles.planButton]}
        >
          <Icon name="calendar" size={18} color="matcha" />
          {hasPlanLabel && (
            <Text variant="smallStrong" color="matcha" maxFontSizeMultiplier={1.2}>
              Make plan
            </Text>
          )}
        </Touchable>
        <TextInput
          ref={inputRef}
          aria-label="Message"
          placeholder="Message"
          multiline
          value={draft}
          onChangeText={(text) => dispatch(setDraft({ matchId, text }))}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.matcha}
          maxFontSizeMultiplier={2}
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={length === 0 || isTooLong}
          onPress={sendDraft}
          style={[styles.button, styles.sendButton]}
        >
          <Icon name="arrow-up" size={22} color="surface" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.full,
  },
  planButton: { gap: 6, paddingHorizontal: SPACING.md, backgroundColor: colors.matchaSurface },
  sendButton: { backgroundColor: colors.primary },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: SIZE.touchTarget / 2,
    color: colors.text,
    backgroundColor: colors.background,
    outlineColor: colors.primary,
    // A phone's input grows with its text. A browser's does so only with this property.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
