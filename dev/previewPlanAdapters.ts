import type { Calendar } from '@/services/calendar';
import type { Reminders } from '@/services/reminders';

export const previewCalendar: Calendar = {};

export const previewReminders: Reminders = {};
