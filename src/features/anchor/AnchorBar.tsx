export function AnchorBar(_: { onAnchorScreen: boolean }) {
  return null;
}
