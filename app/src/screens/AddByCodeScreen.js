export default function AddByCodeScreen() {
  return null;
}
