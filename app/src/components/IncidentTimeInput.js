import dayjs from 'dayjs';
import { observer } from 'mobx-react';
import { MAX_AGE_DAYS } from '../../../rules/incidents.js';
import { zoneOfCounty } from '../../../rules/time.js';
import FieldFrame from '../common/form/FieldFrame.js';
import { useForm } from '../common/form/formContext.js';
import DateTimeInput from '../device/DateTimeInput.js';
import { formatMoment } from '../formats.js';

const LABEL = 'Date and time';

/** The picker runs on the phone's clock; the hint names the zone, and the premises' if it differs. */
export default observer(function IncidentTimeInput({ county }) {
  const { form } = useForm();
  const moment = new Date(form.values.occurredAt);
  const here = formatMoment(moment);
  const there = county ? formatMoment(moment, zoneOfCounty(county)) : here;

  return (
    <FieldFrame
      hint={
        here === there ? here : `${here}, which is ${there} at the business`
      }
      label={LABEL}
      name="occurredAt"
    >
      <DateTimeInput
        label={LABEL}
        maximumDate={dayjs().endOf('day').toDate()}
        minimumDate={dayjs()
          .subtract(MAX_AGE_DAYS, 'day')
          .startOf('day')
          .toDate()}
        onChange={(date) => form.set({ occurredAt: dayjs(date).format() })}
        value={moment}
      />
    </FieldFrame>
  );
});
