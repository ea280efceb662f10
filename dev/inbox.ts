/** Returns the code in the newest e-mail to `email`. The inbox listens one port above the API. */
export const readLatestCode = async (apiBaseUrl: string, email: string): Promise<string> => {
  const inboxPort = Number(new URL(apiBaseUrl).port) + 1;
  const response = await fetch(
    `http://127.0.0.1:${inboxPort}/messages?${new URLSearchParams({ to: email })}`,
  );
  const messages: { subject: string }[] = await response.json();
  const code = messages.at(-1)?.subject.match(/\d{6}/)?.[0];
  if (code === undefined) {
    throw new Error(`the inbox holds no code for email ${email}`);
  }
  return code;
};
