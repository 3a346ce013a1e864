/** The props of `BlockDialog` and `ReportSheet`, which profiles and chats embed. */
export interface SafetyOverlayProps {
  isOpen: boolean;
  userId: string;
  /** Null for a deleted member. */
  firstName: string | null;
  onClose: () => void;
  /** Follows `onClose` if the person is now blocked. */
  onBlocked?: () => void;
}
