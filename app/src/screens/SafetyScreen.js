export default function SafetyScreen() {
  return null;
}
