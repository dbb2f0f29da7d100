import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });

// An address outside the whitelist would be handed to the phone's browser, so all are listed and then refused here.
const ANY_ORIGIN = ['*'];
// A list, since only iOS's wrapper turns a single name into the list that the native view takes.
const NO_DETECTORS = ['none'];
const staysOnPage = ({ url }) => url.startsWith('about:');

/** Shows a self-contained page in which nothing can run, be fetched or lead elsewhere. */
export function HtmlFrame({ html, label }) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={label}
      style={styles.frame}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={staysOnPage}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DETECTORS}
      cacheEnabled={false}
    />
  );
}
