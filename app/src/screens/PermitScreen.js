export default function PermitScreen() {
  return null;
}
