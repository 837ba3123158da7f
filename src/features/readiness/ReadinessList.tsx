export function ReadinessList() {
  return null;
}
