export function MobButton(_: { large?: boolean }) {
  return null;
}
