import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {usePlatform} from '../hooks/useServices';
import {createHtmlPage} from '../utils/createHtmlPage';

// The WebView hands a URL outside this list to the system, without asking the callback.
const ALL_ORIGINS = ['*'];
const NO_DATA_DETECTORS = ['none'];
// A page that crashes its own process must not be reloaded forever.
const MAX_RESTART_COUNT = 5;

const allowOnlyOwnPage = ({url}) => url === 'about:blank';

/** Shows the server's `html`, sanitized, in a WebView that cannot navigate or store anything. */
const HtmlView = ({html, padding, ...webViewProps}) => {
  const {WebView} = usePlatform();
  const {fontScale} = useWindowDimensions();
  const source = useMemo(
    () => ({html: createHtmlPage(html, {fontScale, padding})}),
    [html, fontScale, padding],
  );
  // The system can end the page's process to free memory, which leaves the WebView blank.
  const [restartCount, setRestartCount] = useState(0);
  const restartWebView = () =>
    setRestartCount(count => Math.min(count + 1, MAX_RESTART_COUNT));

  return (
    <WebView
      key={restartCount}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={allowOnlyOwnPage}
      javaScriptEnabled={false}
      incognito
      dataDetectorTypes={NO_DATA_DETECTORS}
      domStorageEnabled={false}
      cacheEnabled={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      thirdPartyCookiesEnabled={false}
      // The page's style sheet already applies the system's text size.
      textZoom={100}
      {...webViewProps}
    />
  );
};

export default HtmlView;
