export function PressureSummary() {
  return null;
}
