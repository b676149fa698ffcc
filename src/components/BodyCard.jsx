import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_BODY_BYTES} from '../config/limits';
import {ROUTES} from '../config/routes';
import {PAGE_COLORS} from '../theme/colors';
import {RADIUS, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useTheme';
import {takeLeadingHtml} from '../utils/takeLeadingHtml';
import {exceedsByteCount, isBlank} from '../utils/text';
import Button from './Button';
import Card from './Card';
import HtmlView from './HtmlView';
import IconButton from './IconButton';
import Notice from './Notice';

const INITIAL_HEIGHT = 120;
// Android cannot draw a WebView that is much taller. The rest is read in full screen.
const MAX_HEIGHT = 2400;

const REPORT_HEIGHT_SCRIPT = `
  new ResizeObserver(function (entries) {
    window.ReactNativeWebView.postMessage(String(entries[0].target.offsetHeight));
  }).observe(document.documentElement);
  true;`;

/** A body from the server, sized to its content. `title` heads its full-screen view. */
const BodyCard = ({html, title, moduleKey}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const needsPageMargin = useColors().surface !== PAGE_COLORS.background;
  const [contentHeight, setContentHeight] = useState(INITIAL_HEIGHT);
  const isTooLarge = useMemo(
    () => exceedsByteCount(html, MAX_BODY_BYTES),
    [html],
  );
  const leadingHtml = useMemo(() => takeLeadingHtml(html), [html]);

  if (isBlank(html)) {
    return null;
  }
  if (isTooLarge) {
    return <Notice tone="warning" message={t('common.body.tooLarge')} />;
  }

  const openFullScreen = () =>
    navigation.navigate(ROUTES.fullScreenBody, {html, title, moduleKey});
  const updateHeight = ({nativeEvent}) => {
    const height = Number(nativeEvent.data);
    if (height > 0) {
      setContentHeight(height);
    }
  };

  return (
    <Card
      title={t('common.body.title')}
      action={
        <IconButton
          icon="expand-outline"
          size={20}
          label={t('common.body.expand')}
          onPress={openFullScreen}
        />
      }>
      <View
        style={[
          needsPageMargin && styles.page,
          {height: Math.min(contentHeight, MAX_HEIGHT)},
        ]}>
        <HtmlView
          html={leadingHtml}
          padding={needsPageMargin ? SPACING.md : 0}
          javaScriptEnabled
          injectedJavaScript={REPORT_HEIGHT_SCRIPT}
          onMessage={updateHeight}
          scrollEnabled={false}
        />
      </View>
      {(contentHeight > MAX_HEIGHT || leadingHtml.length < html.length) && (
        <Button
          variant="secondary"
          icon="expand-outline"
          label={t('common.body.readAll')}
          onPress={openFullScreen}
        />
      )}
    </Card>
  );
};

export default BodyCard;

const styles = StyleSheet.create({
  page: {borderRadius: RADIUS.chip, overflow: 'hidden'},
});
