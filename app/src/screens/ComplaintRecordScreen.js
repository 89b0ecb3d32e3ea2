export default function ComplaintRecordScreen() {
  return null;
}
