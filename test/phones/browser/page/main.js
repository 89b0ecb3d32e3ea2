import { createElement, useState } from 'react';
import { createRoot } from 'react-dom/client';
import BusinessMap from '../../../../app/src/components/map/BusinessMap.js';
import MiniMap from '../../../../app/src/components/map/MiniMap.js';
import * as announce from '../../../../app/src/device/announce.js';
import * as connection from '../../../../app/src/device/connection.js';
import DateTimeInput from '../../../../app/src/device/DateTimeInput.js';
import * as directions from '../../../../app/src/device/directions.js';
import * as location from '../../../../app/src/device/location.js';
import * as photos from '../../../../app/src/device/photos.js';
import * as sharing from '../../../../app/src/device/sharing.js';
import { StoresContext } from '../../../../app/src/stores/context.js';

const reports = [];

function When() {
  const [value, setValue] = useState(new Date('2027-01-05T21:30-06:00'));
  const onChange = (date) => {
    reports.push(date && date.toISOString());
    setValue(date);
  };
  return <DateTimeInput label="When" onChange={onChange} value={value} />;
}

const COMPONENTS = { BusinessMap, MiniMap, When };
const stores = { directory: { streets: async () => ({ streets: [] }) } };
const root = createRoot(globalThis.document.getElementById('root'));
const onSelect = (pins) => reports.push(pins.map(({ id }) => id));

// What the tests reach for, through `callPage`.
globalThis.adapters = {
  ...announce,
  ...connection,
  ...directions,
  ...location,
  ...photos,
  ...sharing,
  reports: () => reports,
  show: (name, props) =>
    root.render(
      <StoresContext value={stores}>
        {createElement(COMPONENTS[name], { onSelect, ...props })}
      </StoresContext>,
    ),
  watch: () =>
    void connection.watchConnection('', (isOnline) => reports.push(isOnline)),
};
