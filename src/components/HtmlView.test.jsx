import {fireEvent, render, screen} from '@testing-library/react-native';
import {useEffect} from 'react';
import {View} from 'react-native';
import {ServicesContext} from '../hooks/useServices';
import HtmlView from './HtmlView';

const renderHtmlView = () => {
  const onMount = jest.fn();
  const WebView = webViewProps => {
    useEffect(() => onMount(), []);
    return <View testID="web-view" {...webViewProps} />;
  };
  render(
    <ServicesContext value={{platform: {WebView}}}>
      <HtmlView html="<p>Budget</p>" />
    </ServicesContext>,
  );
  return onMount;
};

const getWebView = () => screen.getByTestId('web-view');

describe('HtmlView', () => {
  it.each([
    ['about:blank', true],
    ['https://other.example/', false],
    ['tel:0212345678', false],
    ['file:///data/local', false],
  ])('answers a navigation to %s with %s', (url, isAllowed) => {
    renderHtmlView();

    expect(getWebView().props.onShouldStartLoadWithRequest({url})).toBe(
      isAllowed,
    );
  });

  it('runs no script, stores nothing and hands no URL to the system', () => {
    renderHtmlView();

    expect(getWebView().props).toMatchObject({
      javaScriptEnabled: false,
      incognito: true,
      domStorageEnabled: false,
      cacheEnabled: false,
      allowFileAccess: false,
      originWhitelist: ['*'],
      dataDetectorTypes: ['none'],
      setSupportMultipleWindows: false,
    });
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'loads the page in a new WebView after %s',
    eventName => {
      const onMount = renderHtmlView();

      fireEvent(getWebView(), eventName);

      expect(onMount).toHaveBeenCalledTimes(2);
    },
  );

  it('stops reloading a page whose process keeps ending', () => {
    const onMount = renderHtmlView();

    Array.from({length: 20}, () =>
      fireEvent(getWebView(), 'renderProcessGone'),
    );

    expect(onMount).toHaveBeenCalledTimes(6);
  });
});
