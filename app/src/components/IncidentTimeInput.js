import dayjs from 'dayjs';
import { observer } from 'mobx-react';
import { latestReading, MAX_AGE_DAYS } from '../../../rules/incidents.js';
import { zoneOfAddress, zoneOfCounty } from '../../../rules/time.js';
import FieldFrame from '../common/form/FieldFrame.js';
import { useForm } from '../common/form/formContext.js';
import DateTimeInput from '../device/DateTimeInput.js';
import { formatMoment, joined } from '../formats.js';
import { t } from '../i18n.js';

function hintFor(moment, zone) {
  const here = formatMoment(moment);
  const there = formatMoment(moment, zone);
  return here === there ? here : t('fields.timeThere', { here, there });
}

/**
 * The picker runs on the phone's clock. The hint names its zone, and that of the
 * place's `county` or typed `address` if it differs.
 */
export default observer(function IncidentTimeInput({
  address = '',
  county,
  note,
}) {
  const { form } = useForm();
  const { occurredAt } = form.values;
  const moment = occurredAt ? new Date(occurredAt) : null;
  const zone = county ? zoneOfCounty(county) : zoneOfAddress(address);
  const label = t('common.dateAndTime');
  const change = (date) =>
    form.set({
      occurredAt: date ? dayjs(latestReading(date, Date.now())).format() : '',
    });

  return (
    <FieldFrame
      hint={joined([note, moment && hintFor(moment, zone)], '\n') || undefined}
      label={label}
      name="occurredAt"
    >
      <DateTimeInput
        label={label}
        maximumDate={dayjs().endOf('day').toDate()}
        minimumDate={dayjs()
          .subtract(MAX_AGE_DAYS, 'day')
          .startOf('day')
          .toDate()}
        onChange={change}
        value={moment}
      />
    </FieldFrame>
  );
});
