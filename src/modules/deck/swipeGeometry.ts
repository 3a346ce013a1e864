/** The geometry of a swipe. Every function is a worklet, so that a drag stays on the UI thread. */
import type { SwipeKind } from '@/store/api/generatedApi';

export interface Vector {
  x: number;
  y: number;
}

const THRESHOLD_DISTANCE = 110;
const MIN_FLICK_DISTANCE = 24;
/** A released card is judged by where its velocity would take it in this time. */
const PROJECTION_SECONDS = 0.15;

function getDirection({ x, y }: Vector): SwipeKind {
  'worklet';
  if (-y > Math.abs(x)) return 'treat';
  return x > 0 ? 'matcha' : 'pass';
}

function getDistance(offset: Vector): number {
  'worklet';
  return Math.max(Math.abs(offset.x), -offset.y);
}

/** Returns how far `offset` is towards any swipe, from 0 to 1. */
export function getDragProgress(offset: Vector): number {
  'worklet';
  return Math.min(1, getDistance(offset) / THRESHOLD_DISTANCE);
}

/** Returns how far `offset` is towards a swipe of `kind`, from 0 to 1. */
export function getSwipeProgress(offset: Vector, kind: SwipeKind): number {
  'worklet';
  return getDirection(offset) === kind ? getDragProgress(offset) : 0;
}

/** Returns the swipe whose threshold `offset` has crossed. */
export function getKindAtOffset(offset: Vector): SwipeKind | null {
  'worklet';
  return getDistance(offset) >= THRESHOLD_DISTANCE ? getDirection(offset) : null;
}

export function projectOffset(offset: Vector, velocity: Vector): Vector {
  'worklet';
  return {
    x: offset.x + velocity.x * PROJECTION_SECONDS,
    y: offset.y + velocity.y * PROJECTION_SECONDS,
  };
}

/** Returns the swipe that a release makes. A flick counts, and a flick back cancels. */
export function getKindAtRelease(offset: Vector, velocity: Vector): SwipeKind | null {
  'worklet';
  const kind = getKindAtOffset(projectOffset(offset, velocity));
  return getDistance(offset) >= MIN_FLICK_DISTANCE && kind === getDirection(offset) ? kind : null;
}

/** Returns the offset at which a tilted card is off screen, keeping the other axis of `origin`. */
export function getExitOffset(
  kind: SwipeKind,
  window: { width: number; height: number },
  origin: Vector,
): Vector {
  'worklet';
  if (kind === 'treat') return { x: origin.x, y: -window.height };
  return { x: (kind === 'matcha' ? 1.5 : -1.5) * window.width, y: origin.y };
}
