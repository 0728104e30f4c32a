import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createDeviceCalendar } from './deviceCalendar';
import { setTimeZone } from '../../../tests/support/time';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  Frequency: { DAILY: 'daily' },
  createEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
}));

const native = jest.mocked(Calendar);
const calendar = createDeviceCalendar();
const EVENT = {
  ruleId: 'rule-1',
  title: 'Weigh in: Coppa',
  nextAt: '2027-01-12T17:00:00.000Z',
  repeatDays: null,
  endsOn: null,
};

function createNativeCalendar(id: string, overrides = {}) {
  return { id, title: id, source: { name: 'Local' }, allowsModifications: true, ...overrides };
}

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.restoreAllMocks();
  for (const value of Object.values(native)) value.mockReset?.();
});

describe('listWritableCalendars', () => {
  it('lists writable event calendars, with the default of iOS', async () => {
    native.getCalendarsAsync.mockResolvedValue([
      createNativeCalendar('holidays', { allowsModifications: false }),
      createNativeCalendar('work'),
      createNativeCalendar('home'),
    ]);
    native.getDefaultCalendarAsync.mockResolvedValue({ id: 'home' });
    expect(await calendar.listWritableCalendars()).toMatchObject([
      { id: 'work', isDefault: false },
      { id: 'home', isDefault: true },
    ]);
    expect(native.getCalendarsAsync).toHaveBeenCalledWith('event');
  });

  it('takes isPrimary as the default on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    native.getCalendarsAsync.mockResolvedValue([createNativeCalendar('home', { isPrimary: true })]);
    expect(await calendar.listWritableCalendars()).toMatchObject([{ isDefault: true }]);
    expect(native.getDefaultCalendarAsync).not.toHaveBeenCalled();
  });

  it('returns an empty list when the phone has no calendar', async () => {
    native.getCalendarsAsync.mockResolvedValue([]);
    native.getDefaultCalendarAsync.mockRejectedValue(new Error('No default calendar'));
    expect(await calendar.listWritableCalendars()).toEqual([]);
  });
});

describe('createEvent', () => {
  it('creates a single event, with ruleId in its notes', async () => {
    await calendar.createEvent('home', EVENT);
    expect(native.createEventAsync).toHaveBeenCalledWith('home', {
      title: 'Weigh in: Coppa',
      startDate: new Date('2027-01-12T17:00:00Z'),
      endDate: new Date('2027-01-12T17:15:00Z'),
      notes: expect.stringContaining('rule-1'),
    });
  });

  it('creates a series that includes the whole local day of endsOn', async () => {
    setTimeZone('America/Los_Angeles');
    await calendar.createEvent('home', { ...EVENT, repeatDays: 3, endsOn: '2027-01-21' });
    expect(native.createEventAsync.mock.lastCall[1].recurrenceRule).toEqual({
      frequency: 'daily',
      interval: 3,
      endDate: new Date('2027-01-22T07:59:59.999Z'),
    });
  });
});

describe('createEvent for a series with endsOn on Android', () => {
  const SERIES = { ...EVENT, repeatDays: 3, endsOn: '2027-01-21' };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    native.createEventAsync.mockResolvedValue('42');
  });

  it('creates the series without an end, then updates startDate and recurrenceRule', async () => {
    setTimeZone('America/Los_Angeles');
    const recurrenceRule = { frequency: 'daily', interval: 3 };
    expect(await calendar.createEvent('home', SERIES)).toBe('42');
    expect(native.createEventAsync.mock.lastCall[1].recurrenceRule).toEqual(recurrenceRule);
    expect(native.updateEventAsync).toHaveBeenCalledWith('42', {
      startDate: new Date(SERIES.nextAt),
      recurrenceRule: { ...recurrenceRule, endDate: new Date('2027-01-22T07:59:59.999Z') },
    });
  });

  it('deletes the series and rejects when the update fails', async () => {
    native.updateEventAsync.mockRejectedValue(createNativeError('E_EVENT_NOT_SAVED'));
    await expect(calendar.createEvent('home', SERIES)).rejects.toThrow('E_EVENT_NOT_SAVED');
    expect(native.deleteEventAsync).toHaveBeenCalledWith('42');
  });
});

describe('removeEvent', () => {
  it('deletes the whole series', async () => {
    await calendar.createEvent('home', EVENT);
    native.getEventAsync.mockResolvedValue(native.createEventAsync.mock.lastCall[1]);
    await calendar.removeEvent('42', 'rule-1');
    expect(native.deleteEventAsync.mock.calls).toEqual([['42', { futureEvents: true }]]);
  });

  it.each(['Dentist', null])('leaves an event with the notes %s', async (notes) => {
    native.getEventAsync.mockResolvedValue({ notes });
    await calendar.removeEvent('42', 'rule-1');
    expect(native.deleteEventAsync).not.toHaveBeenCalled();
  });

  it.each(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'])('ignores %s', async (code) => {
    native.getEventAsync.mockRejectedValue(createNativeError(code));
    await calendar.removeEvent('42', 'rule-1');
    expect(native.deleteEventAsync).not.toHaveBeenCalled();
  });

  it('rejects for any other error', async () => {
    native.getEventAsync.mockRejectedValue(createNativeError('E_MISSING_PERMISSIONS'));
    await expect(calendar.removeEvent('42', 'rule-1')).rejects.toThrow('E_MISSING_PERMISSIONS');
  });
});
