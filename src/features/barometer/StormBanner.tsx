export function StormBanner(_: { compact?: boolean }) {
  return null;
}
