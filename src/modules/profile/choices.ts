import type { Choice } from '@/components';

export function listChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  // `Object.keys` widens the key type to `string`.
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
