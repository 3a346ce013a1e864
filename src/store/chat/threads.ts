/**
 * A thread is the messages of one match that the phone holds, in ascending order of `sequence`.
 * The server numbers messages without gaps, so a gap in a thread is a message that was missed.
 */
import type { ChatMessage } from '../api/generatedApi';

export type Thread = readonly ChatMessage[];

/** Keeps the objects that `thread` already holds, so that their rows do not render again. */
export function mergeMessages(thread: Thread, messages: Thread): ChatMessage[] {
  const messagesBySequence = new Map(
    [...messages, ...thread].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns the messages before the first gap. */
export function getContiguousMessages(thread: Thread): Thread {
  const firstSequence = getFirstSequence(thread);
  return thread.filter((message, index) => message.sequence === firstSequence + index);
}

export function getLastContiguousSequence(thread: Thread): number {
  return getContiguousMessages(thread).at(-1)?.sequence ?? 0;
}

export function getFirstSequence(thread: Thread): number {
  return thread[0]?.sequence ?? 1;
}

export function hasOlderMessages(thread: Thread): boolean {
  return getFirstSequence(thread) > 1;
}
