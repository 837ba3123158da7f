export function MobBar() {
  return null;
}
