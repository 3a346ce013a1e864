export function createFakeBilling() {
  return null;
}
