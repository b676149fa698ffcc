import {memo} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Card from '../../../components/Card';
import FormTextField from '../../../components/FormTextField';
import SwitchRow from '../../../components/SwitchRow';
import {MAX_TITLE_LENGTH} from '../../../config/limits';
import {SPACING} from '../../../theme/tokens';
import {getFieldName} from '../../../utils/draftRules';
import {countCodePoints, normalizeText} from '../../../utils/text';
import TemplateField from './TemplateField';

const COUNTER_THRESHOLD = MAX_TITLE_LENGTH - 20;
// A Korean date is wider than an English one.
const MIN_WIDTHS_FOR_TWO_DATES = {en: 375, ko: 430};

const formatTitleCounter = title => {
  const length = countCodePoints(normalizeText(title));
  return length > COUNTER_THRESHOLD ? `${length}/${MAX_TITLE_LENGTH}` : null;
};

/** The title, the template's fields, the body and the urgent switch. Adjacent dates share a row when they fit. */
const DraftFieldsCard = ({control, fields, createAnchorRef}) => {
  const {t, i18n} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const canShareRow =
    width / fontScale >= MIN_WIDTHS_FOR_TWO_DATES[i18n.language];
  const isDate = index => fields[index]?.type === 'date';

  const renderCell = (name, input, isHalf) => (
    <View
      key={name}
      ref={createAnchorRef(name)}
      collapsable={false}
      style={isHalf ? styles.half : styles.full}>
      {input}
    </View>
  );
  const renderTemplateField = (field, index) =>
    renderCell(
      getFieldName(index),
      <TemplateField
        control={control}
        name={getFieldName(index)}
        previousName={getFieldName(isDate(index - 1) ? index - 1 : index)}
        field={field}
      />,
      canShareRow && isDate(index),
    );

  return (
    <Card style={styles.card}>
      {renderCell(
        'title',
        <FormTextField
          control={control}
          name="title"
          isRequired
          label={t('draft.form.title')}
          formatCounter={formatTitleCounter}
        />,
      )}
      {fields.map(renderTemplateField)}
      {renderCell(
        'bodyText',
        <FormTextField
          control={control}
          name="bodyText"
          multiline
          label={t('common.body.title')}
        />,
      )}
      {renderCell(
        'urgent',
        <Controller
          control={control}
          name="urgent"
          render={({field}) => (
            <SwitchRow
              title={t('approval.urgent')}
              subtitle={t('draft.form.urgentHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />,
      )}
    </Card>
  );
};

export default memo(DraftFieldsCard);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  full: {width: '100%'},
  half: {flexGrow: 1, flexBasis: '45%'},
});
