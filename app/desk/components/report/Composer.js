import { observer } from 'mobx-react';
import { useState } from 'react';
import Button from '../../common/Button.js';
import WritingForm from './WritingForm.js';

const WRITINGS = {
  notes: {
    hint: 'Only the agency sees it.',
    icon: 'lock',
    label: 'Private note',
    shortcut: 'n',
    submitTitle: 'Save note',
    title: 'Add a note',
  },
  messages: {
    hint: 'The reporter reads it with their follow-up key, without your name. Their phone may be searched, so repeat nothing of the report.',
    icon: 'forum',
    label: 'Message to the reporter',
    shortcut: 'm',
    submitTitle: 'Send to the reporter',
    title: 'Ask the reporter',
  },
};

/** A note and a message have a draft each, so that neither is sent as the other. */
export default observer(function Composer({ report: { forms, record } }) {
  const [open, setOpen] = useState(null);
  const offered = record.canBeAsked ? Object.keys(WRITINGS) : ['notes'];
  return (
    <footer>
      {open ? (
        <WritingForm
          {...WRITINGS[open]}
          form={forms[open]}
          onClose={() => setOpen(null)}
        />
      ) : (
        <div className="line">
          {offered.map((what) => {
            const { icon, shortcut, title } = WRITINGS[what];
            return (
              <Button
                icon={icon}
                key={what}
                onClick={() => setOpen(what)}
                shortcut={shortcut}
              >
                {title}{' '}
                {forms[what].isEntered && (
                  <span className="mark warning">Unsent draft</span>
                )}
                <kbd aria-hidden>{shortcut}</kbd>
              </Button>
            );
          })}
          {record.canBeAsked === false && (
            <span className="muted">
              It has no follow-up key, so its reporter cannot be asked.
            </span>
          )}
        </div>
      )}
    </footer>
  );
});
