export function AnchorSummary() {
  return null;
}
