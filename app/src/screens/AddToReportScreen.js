export default function AddToReportScreen() {
  return null;
}
