import TaskButton from '../common/TaskButton.js';
import { shareFile } from '../device/sharing.js';

/** Hands the text that `fetchCsv()` resolves to to another app, as NAME.csv. */
export default function ExportButton({ fetchCsv, name, title }) {
  async function exportCsv() {
    // Reading it as text dropped its byte order mark.
    const text = (await fetchCsv()).replace(/^\uFEFF?/, '\uFEFF');
    await shareFile({ name: `${name}.csv`, text, type: 'text/csv' }).catch(
      () => {
        throw new Error('breach.list.notOpened');
      },
    );
  }

  return <TaskButton icon="file-download" task={exportCsv} title={title} />;
}
