import { type FormikProps, useFormik } from 'formik';
import { object } from 'yup';

import { type ErrorTexts, getErrorText } from '@/modules/shared/errorText';
import { createTextSchema } from '@/modules/shared/validation';
import { hasErrorCode } from '@/store/api/errors';
import type { ReportReason } from '@/store/api/generatedApi';
import { MAX_LENGTHS } from '@/store/api/generatedLimits';
import { useCreateReportMutation } from '@/store/safety/api';

export interface ReportValues {
  reason: ReportReason | null;
  note: string;
  shouldBlock: boolean;
}

export const MAX_NOTE_LENGTH = MAX_LENGTHS.ReportCreate.note;

const INITIAL_VALUES: ReportValues = { reason: null, note: '', shouldBlock: false };

const REPORT_SCHEMA = object({ note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }) });

const ERROR_TEXTS: ErrorTexts = {
  underage_already_reported:
    'You’ve already told us that they’re under 18. To tell us more, choose another reason.',
};

function getReportErrorText(error: unknown): string {
  // The usual text for a limit says to wait, but a report about a child should not.
  return hasErrorCode(error, 'underage_report_limit_reached')
    ? 'You’ve reached today’s limit for this reason. Choose Other, and tell us their age in the note.'
    : getErrorText(error, ERROR_TEXTS);
}

/** A refused report keeps its values, and `status` holds the text that explains why. */
export function useReportForm(
  targetId: string,
  onSent: (values: ReportValues) => void,
): FormikProps<ReportValues> {
  const [createReport] = useCreateReportMutation();

  return useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema: REPORT_SCHEMA,
    onSubmit: async (values, { resetForm, setStatus }) => {
      const { reason, note, shouldBlock } = values;
      if (!reason) return;
      setStatus(undefined);
      const { error } = await createReport({
        reportCreate: { targetId, reason, note, shouldBlock },
      });
      if (error) {
        setStatus(getReportErrorText(error));
        return;
      }
      resetForm();
      onSent(values);
    },
  });
}
