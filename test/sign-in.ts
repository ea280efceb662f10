import { fillField, pressButton } from "./render-app";
import { TEST_EMAIL, type TestDevice } from "./test-device";

/** Signs in from the sign-in screen with the code that the fake API e-mails. */
export const signInWithCode = async ({ api }: TestDevice, email = TEST_EMAIL): Promise<void> => {
  await fillField("E-mail", email);
  await pressButton("Send me a code");
  await fillField("6-digit code", api.getLatestCode(email));
};
