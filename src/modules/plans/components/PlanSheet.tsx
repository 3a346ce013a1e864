import type { ReactNode } from 'react';

import { Button, ChoiceChips, ErrorNotice, Notice, Section, Sheet } from '@/components';
import { useIsOnline } from '@/modules/shared/hooks/useIsOnline';
import { useScaledWindow } from '@/modules/shared/hooks/useScaledWindow';
import type { Drink, PlanDetails, Profile } from '@/store/api/generatedApi';
import { useGetPlaceSuggestionsQuery } from '@/store/plans/api';

import { DraftSummary } from './DraftSummary';
import { LastDayWarning } from './LastDayWarning';
import { PlaceSection } from './PlaceSection';
import { TimeSection } from './TimeSection';
import { usePlanContext } from '../hooks/usePlanContext';
import { type PlanForm, usePlanForm } from '../hooks/usePlanForm';
import { usePlans } from '../hooks/usePlans';
import { getPlanStatus, isAwaitingAnswer } from '../planStatus';
import { DRINK_LABELS, PLAN_ERROR_TEXTS } from '../planText';

/** In a narrower window the title would wrap, and push the time section out of view. */
const MIN_WIDTH_FOR_NAME = 360;
const DRINKS: Drink[] = ['matcha', 'coffee', 'anything'];
const DRINK_CHOICES = DRINKS.map((drink) => ({ value: drink, label: DRINK_LABELS[drink] }));

interface PlanSheetProps {
  matchId: string;
  otherProfile: Profile;
  isOpen: boolean;
  /** The plan whose place, time and drink prefill the form. */
  previousPlan: PlanDetails | null;
  onClose: () => void;
}

/** The draft lasts as long as this component is mounted, also while the sheet is closed. */
export function PlanSheet({
  matchId,
  otherProfile,
  isOpen,
  previousPlan,
  onClose,
}: PlanSheetProps): ReactNode {
  const form = usePlanForm({ matchId, previousPlan, onSent: onClose });
  // Loaded with the chat, so that the sheet opens at its full height with its places.
  const suggestionsQuery = useGetPlaceSuggestionsQuery({ matchId });
  const { plans } = usePlans(matchId);
  const context = usePlanContext();
  const hasOpenProposal = plans.some((plan) => isAwaitingAnswer(getPlanStatus(plan, context)));
  const isOnline = useIsOnline();
  const hasNameInTitle = useScaledWindow().width >= MIN_WIDTH_FOR_NAME;

  /** The footer does not scroll, so it holds only the highest-priority notice. */
  function renderNotice(): ReactNode {
    if (!isOnline) {
      return <Notice icon="cloud-offline" tone="treat" text="Sending a plan needs a connection." />;
    }
    if (hasOpenProposal && isOpen && !form.isSubmitting) {
      return <Notice icon="time" tone="treat" text={PLAN_ERROR_TEXTS.plan_already_open} />;
    }
    const errorText = form.status ?? describeInvalidField(form);
    if (errorText) return <ErrorNotice text={errorText} />;
    return (
      <>
        <LastDayWarning date={form.values.date} otherProfile={otherProfile} now={context.now} />
        <DraftSummary values={form.values} now={context.now} />
      </>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={hasNameInTitle ? `Make a plan with ${otherProfile.firstName}` : 'Make a plan'}
      onClose={onClose}
      footer={
        <>
          {renderNotice()}
          <Button
            label="Send plan"
            variant="matcha"
            isDisabled={!isOnline || hasOpenProposal}
            onPress={async () => form.submitForm()}
          />
        </>
      }
    >
      <PlaceSection
        form={form}
        suggestionsQuery={suggestionsQuery}
        otherFirstName={otherProfile.firstName}
      />
      <TimeSection form={form} now={context.now} />
      <Section title="Drink">
        <ChoiceChips
          label="Drink"
          choices={DRINK_CHOICES}
          value={form.values.drink}
          onChange={(drink) => form.setFieldValue('drink', drink)}
        />
      </Section>
    </Sheet>
  );
}

/** On a small phone, the field and its error can be scrolled out of view. */
function describeInvalidField({ submitCount, errors }: PlanForm): string | null {
  if (submitCount === 0) return null;
  if (errors.placeText) return 'Check the place above.';
  return errors.timeText ? 'Check the time above.' : null;
}
