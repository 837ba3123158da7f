export function ReadinessWarnings() {
  return null;
}
