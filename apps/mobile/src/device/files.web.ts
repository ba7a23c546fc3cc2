export async function fileAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function offerFile(name: string, type: string, content: string | Blob) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function offerDownload(
  name: string,
  type: string,
  from: { uri: string; headers: Record<string, string> },
) {
  const response = await fetch(from.uri, { headers: from.headers });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  await offerFile(name, type, await response.blob());
}
