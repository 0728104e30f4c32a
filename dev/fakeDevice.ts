import { createFakeAuthentication } from './fakeAuthentication';
import { createFakeCalendar } from './fakeCalendar';
import { createFakePdf } from './fakePdf';
import { createFakeScheduler } from './fakeScheduler';
import { createFakeWidgets } from './fakeWidgets';
import { TextDateTimePicker } from './TextDateTimePicker';

/** Stand-ins for the capabilities that neither a browser nor Jest has. */
export function createFakeDevice() {
  return {
    scheduler: createFakeScheduler(),
    calendar: createFakeCalendar(),
    authentication: createFakeAuthentication(),
    pdf: createFakePdf(),
    widgets: createFakeWidgets(),
    DateTimePicker: TextDateTimePicker,
  };
}
