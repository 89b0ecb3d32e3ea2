import { observer } from 'mobx-react';
import { ErrorText } from '../../../src/shared.js';
import Button from '../../common/Button.js';
import Facts from '../../common/Facts.js';
import Section from '../../common/Section.js';
import { reporterFacts } from './reportFacts.js';

export default observer(function Reporter({ report: { record, reporter } }) {
  if (record.anonymous) {
    return (
      <Section title="Reporter">
        <p className="muted">Anonymous. Nothing is kept about them.</p>
      </Section>
    );
  }
  const isShown = Boolean(reporter.value);
  const toggle = () => (isShown ? reporter.replace() : reporter.load());
  return (
    <Section title="Reporter">
      {isShown && <Facts facts={reporterFacts(reporter.value)} />}
      <div className="line">
        <Button
          aria-busy={reporter.loading}
          aria-describedby="reporter-note"
          icon={isShown ? 'visibility-off' : 'visibility'}
          onClick={() => reporter.loading || toggle()}
        >
          {isShown ? 'Hide reporter' : 'Show reporter'}
        </Button>
        <span className="muted" id="reporter-note">
          {isShown
            ? 'While shown, the case file prints these too.'
            : 'This is recorded, with your name and the time.'}
        </span>
      </div>
      <ErrorText message={reporter.error?.message} />
    </Section>
  );
});
