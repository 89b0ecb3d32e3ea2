import { observer } from 'mobx-react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  FailureNotice,
  FormContext,
  FormTextInput,
  useFormContext,
} from '../../../src/shared.js';
import Button from '../../common/Button.js';

const styles = StyleSheet.create({
  box: { fontSize: 14, minHeight: 84, padding: 8 },
});

const NOTE = {
  hint: 'Only the agency sees it.',
  icon: 'lock',
  label: 'Private note',
  shortcut: 'n',
  submitTitle: 'Save note',
  title: 'Add a note',
};

const MESSAGE = {
  breach: {
    hint: 'Its filer and the permit’s holders read it, without your name.',
    icon: 'forum',
    label: 'Message to the premises',
    shortcut: 'm',
    submitTitle: 'Send to the premises',
    title: 'Write to the premises',
  },
  complaint: {
    hint: 'The reporter reads it with their follow-up key, without your name. Their phone may be searched, so repeat nothing of the report.',
    icon: 'forum',
    label: 'Message to the reporter',
    shortcut: 'm',
    submitTitle: 'Send to the reporter',
    title: 'Ask the reporter',
  },
};

const TextForm = observer(function TextForm({
  form,
  hint,
  label,
  onClose,
  submitTitle,
}) {
  const context = useFormContext(form, onClose);

  function onKey({ ctrlKey, key, metaKey }) {
    if (key === 'Escape') onClose();
    if (key === 'Enter' && (ctrlKey || metaKey)) context.submit();
  }

  return (
    <div className="stack" onKeyDownCapture={onKey}>
      <FormContext value={context}>
        <FailureNotice />
        <FormTextInput
          autoFocus
          hint={hint}
          label={label}
          multiline
          name="text"
          style={styles.box}
        />
      </FormContext>
      <div className="line">
        <Button
          aria-busy={form.submitting}
          look="solid"
          onClick={context.submit}
        >
          {submitTitle}
          <kbd aria-hidden>Ctrl ↵</kbd>
        </Button>
        <Button onClick={onClose}>Not now</Button>
      </div>
    </div>
  );
});

/** A note and a message have a draft each, so that neither is sent as the other. */
export default observer(function Composer({ report: { forms, record } }) {
  const [open, setOpen] = useState(null);
  const canBeAsked = record.canBeAsked !== false;
  const offered = {
    notes: NOTE,
    ...(canBeAsked && { messages: MESSAGE[record.kind] }),
  };
  return (
    <footer>
      {open ? (
        <TextForm
          {...offered[open]}
          form={forms[open]}
          onClose={() => setOpen(null)}
        />
      ) : (
        <div className="line wraps">
          {Object.entries(offered).map(([what, { icon, shortcut, title }]) => (
            <Button
              icon={icon}
              key={what}
              onClick={() => setOpen(what)}
              shortcut={shortcut}
            >
              {title}
              {forms[what].isEntered && (
                <span className="mark warning">Unsent draft</span>
              )}
              <kbd aria-hidden>{shortcut}</kbd>
            </Button>
          ))}
          {!canBeAsked && (
            <span className="muted">
              This reporter has no follow-up key to read a message with.
            </span>
          )}
        </div>
      )}
    </footer>
  );
});
