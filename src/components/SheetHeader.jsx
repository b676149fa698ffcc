import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSheetDismiss} from '../hooks/useSheetDismiss';
import {SPACING} from '../theme/tokens';
import IconButton from './IconButton';
import IconTile from './IconTile';
import Row from './Row';
import Typography from './Typography';

const SheetHeader = ({icon, tone, title, subtitle, hasCloseButton = true}) => {
  const {t} = useTranslation();
  const dismissSheet = useSheetDismiss();
  return (
    <Row gap="md">
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.titles}>
        <Typography
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.5}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="secondary"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {hasCloseButton && (
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={dismissSheet}
          style={styles.close}
        />
      )}
    </Row>
  );
};

export default SheetHeader;

const styles = StyleSheet.create({
  titles: {flex: 1},
  close: {marginRight: -SPACING.sm},
});
