import { createElement } from "react";
import { createRoot } from "react-dom/client";

import { App } from "../src/app/App";
import { translator } from "../src/core/i18n/translator";

/** A phone has the whole app on disk. Fetching the rest, without running it, lets a page go offline too. */
function fetchLazyChunks() {
  for (const meta of document.querySelectorAll<HTMLMetaElement>(
    "meta[name=lazy-chunk]",
  )) {
    const link = document.createElement("link");
    link.rel = "modulepreload";
    link.href = meta.content;
    meta.replaceWith(link);
  }
}

translator.on("languageChanged", (language) => {
  document.documentElement.lang = language;
});

createRoot(document.getElementById("root")!).render(
  createElement(App, { onReady: fetchLazyChunks }),
);
