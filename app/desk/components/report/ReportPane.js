import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useStores } from '../../../src/shared.js';
import Loaded from '../../common/Loaded.js';
import useLoaded from '../../common/useLoaded.js';
import ReportStore from '../../stores/ReportStore.js';
import CaseFile from './CaseFile.js';
import Composer from './Composer.js';
import ReportBody from './ReportBody.js';
import ReportHeader from './ReportHeader.js';

export default function ReportPane({ which }) {
  const desk = useStores();
  const report = useLoaded(() => new ReportStore(desk, which));

  useEffect(() => () => report.forget(), [report]);
  useEffect(
    () => reaction(() => desk.selection.changes, report.load),
    [desk, report],
  );

  return (
    <section aria-label="Open report" className="pane report">
      <Loaded from={report.file} onRetry={report.load} what="the report">
        {() => (
          <>
            <ReportHeader report={report} />
            <ReportBody report={report} />
            <Composer report={report} />
            <CaseFile report={report} />
          </>
        )}
      </Loaded>
    </section>
  );
}
