import { useCallback } from "react";

import { useSignedInCall } from "../../../hooks/useSignedInCall";
import { useStack } from "../../../ui/routes";

/** A call that opens the sign-in screen on a 401. */
export function useClubCall() {
  const stack = useStack();
  return useSignedInCall(
    useCallback(() => {
      // A late reply must not cover a screen that the user has moved on to.
      if (stack.isFocused()) stack.navigate("Account");
    }, [stack]),
  );
}
