/** The height under a focused field that keeps its error notice above the keyboard. */
export const ERROR_NOTICE_CLEARANCE = 72;
