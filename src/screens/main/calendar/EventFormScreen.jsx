import EventDetails from './EventDetails';
import EventForm from './EventForm';

/** The params are the selected `date`, and either an `event` or the `scope` of a new one. */
const EventFormScreen = ({route: {params}}) =>
  params.event && !params.event.editable ? (
    <EventDetails event={params.event} />
  ) : (
    <EventForm date={params.date} scope={params.scope} event={params.event} />
  );

export default EventFormScreen;
