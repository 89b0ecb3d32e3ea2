export default function NeutralScreen() {
  return null;
}
