const UNKNOWN_ID = 'dojang-check-unknown';
const CALENDAR_RANGE_MS = 21 * 24 * 60 * 60 * 1000;

const listSampleValues = ({name, schema}) => {
  if (schema.format === 'date-time') {
    const offsetMs = name === 'from' ? -CALENDAR_RANGE_MS : CALENDAR_RANGE_MS;
    return [new Date(Date.now() + offsetMs).toISOString()];
  }
  return schema.enum ?? [UNKNOWN_ID];
};

/** Every combination of sample values for the required path and query parameters. */
const listSampleParameters = operation =>
  operation.parameters
    .filter(parameter => parameter.required && parameter.in !== 'header')
    .reduce(
      (combinations, parameter) =>
        combinations.flatMap(combination =>
          listSampleValues(parameter).map(value => ({
            ...combination,
            [parameter.name]: value,
          })),
        ),
      [{}],
    );

module.exports = {listSampleParameters};
