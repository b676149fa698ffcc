const FRAME_STYLE = {width: '100%', height: '100%', border: 0};

/** An iframe that runs no script of its page. Like a WebView, it runs `injectedJavaScript` from outside. */
const PreviewWebView = ({source, injectedJavaScript, onMessage}) => {
  const injectScript = ({target: {contentDocument}}) => {
    const bridge = {
      ReactNativeWebView: {
        postMessage: data => onMessage({nativeEvent: {data}}),
      },
    };
    // eslint-disable-next-line no-new-func
    new Function('window', 'document', injectedJavaScript ?? '')(
      bridge,
      contentDocument,
    );
  };
  return (
    <iframe
      title="Body"
      sandbox="allow-same-origin"
      srcDoc={source.html}
      onLoad={injectScript}
      style={FRAME_STYLE}
    />
  );
};

export default PreviewWebView;
