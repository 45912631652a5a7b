import { type ComponentType, createElement, useEffect, useState } from "react";

import { Spinner } from "./Loaded";

/**
 * A component whose code is run only when it is first shown, which keeps start-up to the clock's own.
 * React's `lazy` would hold the spinner for 300 ms, however soon the code is there.
 */
export function onDemand<
  Name extends string,
  Module extends Record<Name, unknown>,
>(name: Name, load: () => Promise<Module>, Waiting: ComponentType = Spinner) {
  let loaded: ComponentType | undefined;
  function OnDemand(props: object) {
    const [Component, setComponent] = useState(() => loaded);
    useEffect(() => {
      if (Component) return;
      load().then(
        (module) =>
          setComponent(() => (loaded = module[name] as ComponentType)),
        // Thrown in render, where the screen's boundary offers a retry.
        (error: unknown) =>
          setComponent(() => {
            throw error;
          }),
      );
    }, [Component]);
    return createElement(Component ?? Waiting, props);
  }
  return OnDemand as Module[Name];
}
