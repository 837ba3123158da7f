export function MobLayer() {
  return null;
}
