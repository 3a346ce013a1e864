import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, useAnnouncement } from '@/components';
import { describeOffer } from '@/modules/codes/codeText';
import { CodeField } from '@/modules/codes/components/CodeField';
import { TicketIllustration } from '@/modules/codes/components/TicketIllustration';
import { useCheckCodeMutation } from '@/store/codes/api';

import { FieldAnchor } from './FieldAnchor';
import type { FieldProps } from '../hooks/useProfileForm';

/** Checking shows what a code gives. Finishing setup enters it, checked or not. */
export function CodeStep({ form }: FieldProps): ReactNode {
  const [checkCode, { data: offer, originalArgs }] = useCheckCodeMutation();
  const { code } = form.values;
  const isOfferCurrent = originalArgs?.codeInput.code === code && !form.errors.code;
  const offerText = offer && isOfferCurrent ? describeOffer(offer) : null;
  const canCheck = code.trim() !== '' && !offerText && !form.errors.code;
  useAnnouncement(offerText);

  async function submitCode(): Promise<void> {
    if (!code.trim()) return;
    await checkCode({ codeInput: { code } }).unwrap().catch(form.showRequestError);
  }

  return (
    <>
      <FieldAnchor form={form} name="code">
        <CodeField
          label="Invite or coupon code (optional)"
          value={code}
          error={form.errors.code}
          onChangeText={(text) => form.setValue('code', text)}
          onSubmit={submitCode}
        />
      </FieldAnchor>
      {offerText && <Notice icon="checkmark-circle" tone="matcha" text={offerText} />}
      {canCheck && <Button label="Check code" variant="secondary" onPress={submitCode} />}
      {/* On a short phone, the footer's error notice would cut the picture in half. */}
      {!form.requestError && (
        <View style={styles.artwork}>
          <TicketIllustration />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
