import { useEffect, useRef, useState } from 'react';
import { useStores } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Loaded from '../../common/Loaded.js';
import ReportStore from '../../stores/ReportStore.js';
import CaseFile from './CaseFile.js';
import Composer from './Composer.js';
import ReportBody from './ReportBody.js';
import ReportHeader from './ReportHeader.js';

export default function ReportPane({ which }) {
  const desk = useStores();
  const [report] = useState(() => new ReportStore(desk, which));
  const pane = useRef(null);

  useEffect(() => report.start(), [report]);
  // On a phone the page scrolls as a whole, and the report is at its top.
  useEffect(() => {
    pane.current.closest('.desk').scrollTo(0, 0);
  }, []);

  return (
    <section aria-label="Open report" className="pane report" ref={pane}>
      <Button
        icon="arrow-back"
        look="quiet on-phones"
        onClick={() => desk.queue.open()}
      >
        Back to the queue
      </Button>
      <Loaded from={report.file} what="the report">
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
