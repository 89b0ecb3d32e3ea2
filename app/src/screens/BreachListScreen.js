export default function BreachListScreen() {
  return null;
}
