import ICAL from 'ical.js';

const MINUTE = 60_000;

/** On the clock of the tests' time zone, Toronto. */
const onTheClock = (date) =>
  new Date(date - date.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16).replace('T', ' ');

/** What another program finds in an iCalendar file. */
export function readBack(text) {
  const component = ICAL.Component.fromString(text).getFirstSubcomponent('vevent');
  const { summary, location, description, startDate, endDate } = new ICAL.Event(component);
  const alerts = component.getAllSubcomponents('valarm').map((alarm) => {
    const seconds = alarm.getFirstPropertyValue('trigger').toSeconds();
    return onTheClock(new Date(startDate.toJSDate().getTime() + seconds * 1000));
  });
  return { summary, location, description, start: `${startDate}`, end: `${endDate}`, alerts };
}
