/** The code and the link in the dev server's latest mail to an address. */
export async function latestSignInMail(serverUrl: string, to: string) {
  const response = await fetch(`${serverUrl}/dev/mail?${new URLSearchParams({ to })}`);
  const { text } = (await response.json()).items.at(-1);
  const link = new URL(/http\S+/.exec(text)[0]);
  return {
    code: /\d{6}/.exec(text)[0],
    token: link.searchParams.get('token'),
    path: link.pathname + link.search,
  };
}
