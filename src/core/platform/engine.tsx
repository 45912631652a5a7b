import { createRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";

import type { LaunchEngine } from "../analysis/Engine";
import { connectEnginePage, enginePage } from "./enginePage";

let launches = 0;

/** Hermes has no WebAssembly, so the engine lives in a hidden WebView for as long as `show` holds it. */
export const createEngineLauncher =
  (show: (view: ReactElement | null) => void): LaunchEngine =>
  (listener) => {
    const webView = createRef<WebView>();
    const page = connectEnginePage(
      (command) => webView.current?.postMessage(command),
      listener,
    );
    show(
      <View key={launches++} style={styles.hidden} aria-hidden>
        <WebView
          ref={webView}
          source={{ html: enginePage() }}
          onMessage={({ nativeEvent }) => page.receive(nativeEvent.data)}
          onError={listener.onCrash}
          onContentProcessDidTerminate={listener.onCrash}
          onRenderProcessGone={listener.onCrash}
          testID="engine-page"
        />
      </View>,
    );
    return { send: page.send, kill: () => show(null) };
  };

const styles = StyleSheet.create({
  hidden: {
    position: "absolute",
    width: 1,
    height: 1,
    opacity: 0,
    pointerEvents: "none",
  },
});
