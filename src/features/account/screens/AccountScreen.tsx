import { useAtomValue } from "jotai";

import { sessionAtom } from "../../../atoms/accountAtoms";
import { Spinner } from "../../../ui/Loaded";
import { Page } from "../../../ui/Page";
import { useStack } from "../../../ui/routes";
import { SignedIn } from "../components/SignedIn";
import { SignInForm } from "../components/SignInForm";

export function AccountScreen() {
  const stack = useStack();
  const session = useAtomValue(sessionAtom);
  if (session === undefined) return <Spinner />;
  return (
    <Page testID="account-screen">
      {session ? (
        <SignedIn username={session.username} />
      ) : (
        <SignInForm onDone={() => stack.isFocused() && stack.goBack()} />
      )}
    </Page>
  );
}
