export default function BreachRecordScreen() {
  return null;
}
