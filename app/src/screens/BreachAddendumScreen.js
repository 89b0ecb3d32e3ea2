export default function BreachAddendumScreen() {
  return null;
}
