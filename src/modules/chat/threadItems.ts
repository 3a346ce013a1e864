/** Lays out a chat's messages, plans and unsent messages as the rows of one list. */
import { millisecondsInHour } from 'date-fns/constants';

import { countJapanDays } from '@/services/japanTime';
import type { ChatMessage, PlanDetails } from '@/store/api/generatedApi';
import { getFirstSequence, type Thread } from '@/store/chat/threads';
import type { OutboxMessage } from '@/store/outbox/slice';

import { formatClockTime, formatDay } from './chatText';

const SEPARATOR_GAP_MS = millisecondsInHour;

type TimedItem = { key: string; time: string } & (
  | { kind: 'message'; message: ChatMessage; isOwn: boolean }
  | { kind: 'plan'; plan: PlanDetails; isLatest: boolean }
);

export type ThreadItem =
  | TimedItem
  | { key: string; kind: 'unsent'; message: OutboxMessage }
  | { key: string; kind: 'separator' | 'status'; text: string };

interface ThreadContent {
  messages: Thread;
  /** Newest first. */
  plans: readonly PlanDetails[];
  unsentMessages: OutboxMessage[];
  otherUserId: string;
  now: number;
}

/** Returns the rows newest first, as an inverted list shows them. */
export function buildThreadItems(content: ThreadContent): ThreadItem[] {
  const timedItems = buildTimedItems(content);
  const items = timedItems.flatMap((item, index) => [
    ...buildSeparator(item, timedItems[index - 1], content.now),
    item,
  ]);
  const unsentItems = content.unsentMessages.map((message): ThreadItem => ({
    key: `unsent:${message.clientId}`,
    kind: 'unsent',
    message,
  }));
  const lastItems = unsentItems.length > 0 ? unsentItems : buildStatus(timedItems.at(-1));
  return [...items, ...lastItems].reverse();
}

/** False for a plan that lies in history which is not loaded yet. */
export function isPlanInThread(plan: PlanDetails, messages: Thread): boolean {
  return plan.afterSequence >= getFirstSequence(messages) - 1;
}

function buildTimedItems({ messages, plans, otherUserId }: ThreadContent): TimedItem[] {
  const messageItems = messages.map((message): TimedItem => ({
    key: message.id,
    time: message.sentAt,
    kind: 'message',
    message,
    isOwn: message.senderId !== otherUserId,
  }));
  const planItems = plans
    .filter((plan) => isPlanInThread(plan, messages))
    .map((plan): TimedItem => ({
      key: plan.id,
      time: plan.createdAt,
      kind: 'plan',
      plan,
      isLatest: plan === plans[0],
    }))
    .reverse();
  // The sort is stable, so a plan stays after its message and after earlier plans.
  return [...messageItems, ...planItems].sort(
    (first, second) => getSequence(first) - getSequence(second),
  );
}

function getSequence(item: TimedItem): number {
  return item.kind === 'message' ? item.message.sequence : item.plan.afterSequence;
}

function buildSeparator(
  item: TimedItem,
  previous: TimedItem | undefined,
  now: number,
): ThreadItem[] {
  const isNewDay = !previous || countJapanDays(previous.time, item.time) > 0;
  if (!isNewDay && Date.parse(item.time) - Date.parse(previous.time) < SEPARATOR_GAP_MS) return [];
  const clockTime = formatClockTime(item.time);
  const text = isNewDay ? `${formatDay(item.time, now)} · ${clockTime}` : clockTime;
  return [{ key: `separator:${item.key}`, kind: 'separator', text }];
}

function buildStatus(lastItem: TimedItem | undefined): ThreadItem[] {
  if (lastItem?.kind !== 'message' || !lastItem.isOwn) return [];
  return [{ key: 'status', kind: 'status', text: `${formatClockTime(lastItem.time)} · Sent` }];
}
