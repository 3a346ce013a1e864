import type { KeyValueStorage } from '@/services/storage';

import { type MemberState, STORED_SLICE_NAMES } from './actions';

export type MemberStateName = keyof MemberState;

/** A release that changes a stored shape increments this, and converts in `parseStoredValue`. */
const FORMAT_VERSION = 1;

export const MEMBER_STATE_NAMES: readonly MemberStateName[] = [...STORED_SLICE_NAMES, 'api'];

export function getMemberStorageKey(userId: string, name: MemberStateName): string {
  return `ippuku.member.${userId}.${name}`;
}

export async function saveMemberValue(
  storage: KeyValueStorage,
  { userId, name, value }: { userId: string; name: MemberStateName; value: object },
): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, value });
  await storage.setItem(getMemberStorageKey(userId, name), json);
}

export async function loadMemberState(
  storage: KeyValueStorage,
  { userId, onError }: { userId: string; onError: (error: unknown) => void },
): Promise<MemberState> {
  const state: MemberState = {};
  await Promise.all(
    MEMBER_STATE_NAMES.map(async (name) => {
      // One unreadable value must not cost the member the others, or stop the app from starting.
      try {
        const json = await storage.getItem(getMemberStorageKey(userId, name));
        if (json !== null) Object.assign(state, { [name]: parseStoredValue(json) });
      } catch (error) {
        onError(error);
      }
    }),
  );
  return state;
}

function parseStoredValue(json: string): object {
  const { version, value } = JSON.parse(json);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Stored value has version=${version}, expected ${FORMAT_VERSION}`);
  }
  return value;
}

export async function removeMemberValues(
  storage: KeyValueStorage,
  { userId, names }: { userId: string; names: readonly MemberStateName[] },
): Promise<void> {
  await Promise.all(names.map((name) => storage.removeItem(getMemberStorageKey(userId, name))));
}
