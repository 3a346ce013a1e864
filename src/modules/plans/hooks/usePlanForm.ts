import { type FormikProps, useFormik } from 'formik';
import { useEffect } from 'react';
import { object, string } from 'yup';

import { getErrorText, getFieldErrors } from '@/modules/shared/errorText';
import { createTextSchema } from '@/modules/shared/validation';
import { formatJapanTime, getJapanDate, parseJapanTime } from '@/services/japanTime';
import { normalizeText } from '@/services/text';
import type { Drink, MeetingPlace, PlanDetails, PlanProposal } from '@/store/api/generatedApi';
import { MAX_LENGTHS } from '@/store/api/generatedLimits';
import { useProposePlanMutation } from '@/store/plans/api';

import { findStartError, getDateAhead, parseTimeText } from '../planSchedule';
import { PLAN_ERROR_TEXTS } from '../planText';

export interface PlanFormValues {
  place: MeetingPlace | null;
  /** The search text, which is also the place while `place` is null. */
  placeText: string;
  date: string;
  /** As typed, or as set by a chip. */
  timeText: string;
  drink: Drink;
}

export type PlanForm = FormikProps<PlanFormValues>;

const PLAN_SCHEMA = object({
  placeText: string().when('place', {
    is: null,
    then: () =>
      createTextSchema({
        maxLength: MAX_LENGTHS.PlanProposal.placeText,
        requiredText: 'Choose a place, or type one.',
      }),
  }),
  timeText: string().test('start', (text = '', { parent, createError }) => {
    const time = parseTimeText(text);
    const message = time
      ? findStartError(parseJapanTime(parent.date, time), Date.now())
      : 'Enter a time such as 18:45.';
    return message ? createError({ message }) : true;
  }),
});

interface PlanFormOptions {
  matchId: string;
  /** Each new one replaces the draft. */
  previousPlan: PlanDetails | null;
  onSent: () => void;
}

/** The form's `status` is the text of a failure that belongs to no field. */
export function usePlanForm({ matchId, previousPlan, onSent }: PlanFormOptions): PlanForm {
  const [proposePlan] = useProposePlanMutation();
  const form = useFormik<PlanFormValues>({
    initialValues: buildDefaultValues(),
    validationSchema: PLAN_SCHEMA,
    async onSubmit(values, { resetForm, setErrors, setStatus }) {
      setStatus(undefined);
      const { error } = await proposePlan({ matchId, planProposal: buildProposal(values) });
      if (!error) {
        resetForm({ values: buildDefaultValues() });
        onSent();
        return;
      }
      const { placeId, placeText = placeId, startsAt } = getFieldErrors(error, PLAN_ERROR_TEXTS);
      if (placeText || startsAt) setErrors({ placeText, timeText: startsAt });
      else setStatus(getErrorText(error, PLAN_ERROR_TEXTS));
    },
  });

  const { resetForm } = form;
  useEffect(() => {
    if (previousPlan) resetForm({ values: buildValuesFromPlan(previousPlan) });
  }, [previousPlan, resetForm]);

  return form;
}

function buildDefaultValues(): PlanFormValues {
  const date = getDateAhead(Date.now(), 1);
  return { place: null, placeText: '', date, timeText: '15:00', drink: 'matcha' };
}

function buildValuesFromPlan({ place, placeName, startsAt, drink }: PlanDetails): PlanFormValues {
  const isStartValid = !findStartError(new Date(startsAt), Date.now());
  return {
    place,
    placeText: place ? '' : placeName,
    date: isStartValid ? getJapanDate(startsAt) : buildDefaultValues().date,
    timeText: formatJapanTime(startsAt, 'HH:mm'),
    drink,
  };
}

function buildProposal({ place, placeText, date, timeText, drink }: PlanFormValues): PlanProposal {
  return {
    ...(place
      ? { placeId: place.id, stationId: place.stationId }
      : { placeText: normalizeText(placeText) }),
    startsAt: parseJapanTime(date, parseTimeText(timeText) ?? timeText).toISOString(),
    drink,
  };
}
