import { observer } from 'mobx-react';
import { formatMoment, Outcome, print, useStores } from '../../src/shared.js';
import Button from '../common/Button.js';
import { FormButton } from '../common/FormDialog.js';
import ReleasedReport, {
  Passage,
  selectedParts,
} from '../components/release/ReleasedReport.js';
import { counted } from '../labels.js';
import { hrefOf } from '../stores/RouteStore.js';

const Tools = observer(function Tools() {
  const { release, route, toast } = useStores();

  function blackOut() {
    const parts = selectedParts();
    if (parts.length === 0) return toast.show('Select some text first.');
    release.blackOut(parts);
    getSelection().removeAllRanges();
  }

  function discard() {
    release.show(null);
    route.go(hrefOf('queue'));
  }

  return (
    <div className="card tools labeled release-tools">
      <p className="grows">
        Read it all: a text can still identify its writer. Select a passage, and
        black it out.
      </p>
      <Button
        icon="format-color-fill"
        onClick={blackOut}
        // A press would otherwise end the selection.
        onMouseDown={(event) => event.preventDefault()}
        shortcut="b"
      >
        Black out
        <kbd aria-hidden>b</kbd>
      </Button>
      <Button
        disabled={release.steps.length === 0}
        icon="undo"
        onClick={release.undo}
        shortcut="z"
      >
        Undo blackout
      </Button>
      <Button
        disabled={release.photos.isLoading(release.photoIds)}
        icon="print"
        look="solid"
        onClick={print}
      >
        Print
      </Button>
      <FormButton
        form={{
          send: discard,
          submitTitle: 'Close the copy',
          text: 'Its blackouts are not kept, so print or save it first.',
          title: 'Done with this copy?',
        }}
      >
        Done
      </FormButton>
    </div>
  );
});

export default observer(function ReleaseScreen() {
  const { copy } = useStores().release;
  if (!copy) {
    return (
      <Outcome
        icon="ios-share"
        text="A supervisor makes one from a report in the queue, or from the ticked ones."
        title="No release copy is open"
      />
    );
  }
  const { items, recipient, releasedAt } = copy;
  return (
    <div className="page narrow" tabIndex={0}>
      <Tools />
      <div className="release" translate="no">
        <h2 className="title">Release copy</h2>
        <Passage
          id="cover"
          text={`${counted(items.length, 'report')}, released to ${recipient} on ${formatMoment(releasedAt)}.`}
        />
        {items.map((item) => (
          <ReleasedReport key={item.report.id} {...item} />
        ))}
      </div>
    </div>
  );
});
