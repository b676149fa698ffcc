import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Divider from '../../../components/Divider';
import FieldTable from '../../../components/FieldTable';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollContent from '../../../components/ScrollContent';
import Typography from '../../../components/Typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {toPeriod} from '../../../utils/eventRules';
import {describeScope} from './eventScopes';

/** An event that the member cannot edit. */
const EventDetails = ({event}) => {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const period = toPeriod(formatters, event);
  const {label, tone} = describeScope(t, event.scope);
  const rows = ['start', 'end'].map(boundary => {
    const dateText = formatters.formatCalendarDate(period[boundary].date);
    return {
      key: boundary,
      label: t(`calendar.details.${boundary}`),
      value: event.allDay
        ? dateText
        : `${dateText}\n${formatters.formatTime(event[boundary])}`,
    };
  });
  return (
    <Screen>
      <ScreenHeader title={t('calendar.details.title')} />
      <ScrollContent>
        <Card>
          <Row>
            <Chip label={label} tone={tone} />
            {event.allDay && <Chip label={t('calendar.allDay')} />}
          </Row>
          <Typography role="heading" variant="title" selectable>
            {event.title}
          </Typography>
          <Divider />
          <FieldTable rows={rows} />
        </Card>
        <Notice tone="neutral" message={t('calendar.details.readOnly')} />
      </ScrollContent>
    </Screen>
  );
};

export default EventDetails;
