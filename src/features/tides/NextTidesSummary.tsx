export function NextTidesSummary() {
  return null;
}
